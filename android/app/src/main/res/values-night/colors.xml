<resources>
    <color name="background">#161A24</color>
    <color name="primary">#A9C4EE</color>
</resources>
