<resources>
    <string name="app_name">પંપસેતુ</string>
</resources>
