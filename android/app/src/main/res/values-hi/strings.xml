<resources>
    <string name="app_name">पंपसेतु</string>
</resources>
