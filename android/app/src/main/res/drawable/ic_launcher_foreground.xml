<!-- The drawing of src/shared/ui/BrandMark.tsx, scaled from 96 units to the visible 72 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="18" android:translateY="18">
        <path
            android:pathData="M20 33v-7a6 6 0 0 1 6 -6h7M63 20h7a6 6 0 0 1 6 6v7M76 63v7a6 6 0 0 1 -6 6h-7M33 76h-7a6 6 0 0 1 -6 -6v-7"
            android:strokeColor="#93c5fd"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path android:fillColor="#ffffff" android:pathData="M48 18l1.6 15H52v11h3v12h3.5v15h-21V60H41V48h3V37h2.2z" />
    </group>
</vector>
