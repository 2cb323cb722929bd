@font-face {
    font-family: 'BricolageGrotesque-Bold';
    src: url('../assets/fonts/BricolageGrotesque-Bold.ttf');
    font-display: swap;
}

@font-face {
    font-family: 'Figtree-Regular';
    src: url('../assets/fonts/Figtree-Regular.ttf');
    font-display: swap;
}

@font-face {
    font-family: 'Figtree-SemiBold';
    src: url('../assets/fonts/Figtree-SemiBold.ttf');
    font-display: swap;
}

@font-face {
    font-family: 'Jersey15-Regular';
    src: url('../assets/fonts/Jersey15-Regular.ttf');
    font-display: swap;
}

@font-face {
    font-family: 'PressStart2P-Regular';
    src: url('../assets/fonts/PressStart2P-Regular.ttf');
    font-display: swap;
}

@font-face {
    font-family: 'Lucide';
    src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
    font-display: block;
}
