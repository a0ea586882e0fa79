<resources>
    <string name="app_name">Guinzé</string>
</resources>
