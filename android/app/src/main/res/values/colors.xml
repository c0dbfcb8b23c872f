<resources>
    <color name="background">#FBF6EC</color>
    <color name="primary">#2C4770</color>
    <color name="ic_launcher_background">#2C4770</color>
</resources>
