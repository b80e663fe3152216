<resources>
    <string name="app_name">BurjLens</string>
</resources>
