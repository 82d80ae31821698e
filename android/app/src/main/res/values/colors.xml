<resources>
    <!-- Equal to Colors.primary and Colors.page in src/theme/colors.ts. -->
    <color name="primary">#B3121D</color>
    <color name="page">#F9FAFB</color>
</resources>
