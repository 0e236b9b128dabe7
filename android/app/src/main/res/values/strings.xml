<resources>
    <string name="app_name">Spoke</string>
</resources>
