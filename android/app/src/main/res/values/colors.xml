<!-- The colours are those of src/shared/ui/tokens.ts. -->
<resources>
    <color name="screen">#f8fafc</color>
    <color name="brand">#2563eb</color>
    <bool name="is_light_theme">true</bool>
</resources>
