<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The launch screen. From Android 12, the system draws the icon on it. -->
        <item name="android:windowBackground">@color/screen</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <!-- The text cursor and the selection handles. -->
        <item name="colorAccent">@color/brand</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>
</resources>
