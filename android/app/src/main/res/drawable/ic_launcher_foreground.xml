<!-- The mark of assets/app-icon.svg, scaled into the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.66" android:scaleY="0.66">
        <path android:fillColor="#FFF6EA" android:pathData="M26,26h31a2,2 0 0 1 2,2v19a2,2 0 0 1 -2,2h-31a2,2 0 0 1 -2,-2v-19a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFF6EA" android:pathData="M65,26h17a2,2 0 0 1 2,2v19a2,2 0 0 1 -2,2h-17a2,2 0 0 1 -2,-2v-19a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFF6EA" android:pathData="M26,59h15a2,2 0 0 1 2,2v19a2,2 0 0 1 -2,2h-15a2,2 0 0 1 -2,-2v-19a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFF6EA" android:pathData="M49,59h15a2,2 0 0 1 2,2v19a2,2 0 0 1 -2,2h-15a2,2 0 0 1 -2,-2v-19a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFF6EA" android:fillAlpha="0.45" android:pathData="M72,59h10a2,2 0 0 1 2,2v19a2,2 0 0 1 -2,2h-10a2,2 0 0 1 -2,-2v-19a2,2 0 0 1 2,-2z" />
        <path android:strokeColor="#1F1B16" android:strokeWidth="4" android:strokeLineCap="round" android:pathData="M16,54H92" />
    </group>
</vector>
