<!-- assets/app-icon.svg, centred in the 288 dp canvas of a splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="90" android:translateY="90">
        <path android:fillColor="#C2410C" android:pathData="M24,0h60a24,24 0 0 1 24,24v60a24,24 0 0 1 -24,24h-60a24,24 0 0 1 -24,-24v-60a24,24 0 0 1 24,-24z" />
        <path android:fillColor="#FFF6EA" android:pathData="M26,26h31a2,2 0 0 1 2,2v19a2,2 0 0 1 -2,2h-31a2,2 0 0 1 -2,-2v-19a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFF6EA" android:pathData="M65,26h17a2,2 0 0 1 2,2v19a2,2 0 0 1 -2,2h-17a2,2 0 0 1 -2,-2v-19a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFF6EA" android:pathData="M26,59h15a2,2 0 0 1 2,2v19a2,2 0 0 1 -2,2h-15a2,2 0 0 1 -2,-2v-19a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFF6EA" android:pathData="M49,59h15a2,2 0 0 1 2,2v19a2,2 0 0 1 -2,2h-15a2,2 0 0 1 -2,-2v-19a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFF6EA" android:fillAlpha="0.45" android:pathData="M72,59h10a2,2 0 0 1 2,2v19a2,2 0 0 1 -2,2h-10a2,2 0 0 1 -2,-2v-19a2,2 0 0 1 2,-2z" />
        <path android:strokeColor="#1F1B16" android:strokeWidth="4" android:strokeLineCap="round" android:pathData="M16,54H92" />
    </group>
</vector>
