<resources>
    <string name="app_name">Spoke</string>
    <string name="widget_name">Daily Word</string>
    <string name="widget_description">A new word to try out loud, every day.</string>
</resources>
