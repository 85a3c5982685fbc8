<resources>
    <color name="brand_navy">#2A2C40</color>
    <color name="brand_pink_dark">#C2185B</color>
</resources>
