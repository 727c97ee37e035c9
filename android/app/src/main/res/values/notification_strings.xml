<resources>
    <string name="notification_channel">Active session</string>
    <string name="notification_active">Mock location active</string>
    <string name="notification_paused">Mock location paused</string>
    <string name="notification_location_off">Location is off</string>
    <string name="notification_track_dry">Holding still: open the app to move on</string>
    <string name="notification_pause">Pause</string>
    <string name="notification_resume">Resume</string>
    <string name="notification_stop">Stop</string>
</resources>
