<resources>
    <color name="primary">#1B7F46</color>
</resources>
