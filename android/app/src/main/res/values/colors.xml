<resources>
    <color name="page">#f4f5f7</color>
    <color name="accent">#1757c2</color>
    <color name="icon_background">#1757c2</color>
</resources>
