<resources>
    <string name="app_name" translatable="false">BurjLens</string>
</resources>
