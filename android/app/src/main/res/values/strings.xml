<resources>
    <string name="app_name">Mock Location Testing</string>
</resources>
