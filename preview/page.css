@font-face {
    font-family: Poppins-Regular;
    src: url('../assets/android/fonts/Poppins-Regular.ttf');
}
@font-face {
    font-family: Poppins-Medium;
    src: url('../assets/android/fonts/Poppins-Medium.ttf');
}
@font-face {
    font-family: Poppins-SemiBold;
    src: url('../assets/android/fonts/Poppins-SemiBold.ttf');
}
@font-face {
    font-family: MaterialDesignIcons;
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
    height: 100%;
    margin: 0;
}

#app {
    position: relative;
    display: flex;
    height: 100%;
    overflow: hidden;
}

#app * {
    scrollbar-width: none;
}

#bench {
    display: none;
}

/* A window as small as a phone, upright or on its side, shows the app alone. */
@media (min-width: 481px) and (min-height: 481px) {
    body {
        display: flex;
        align-items: center;
        justify-content: safe center;
        gap: 32px;
        background: #eef1f4;
    }

    #app {
        flex: none;
        width: 390px;
        height: min(844px, 100% - 48px);
        border: 10px solid #050916;
        border-radius: 36px;
    }

    #bench {
        display: block;
    }
}
