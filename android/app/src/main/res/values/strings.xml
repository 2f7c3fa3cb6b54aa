<resources>
    <string name="app_name">Ripwise</string>
</resources>
