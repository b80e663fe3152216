<!-- The colours are those of src/shared/ui/tokens.ts. -->
<resources>
    <color name="screen">#0b1220</color>
    <color name="brand">#60a5fa</color>
    <bool name="is_light_theme">false</bool>
</resources>
