@font-face {
  font-family: Lexend;
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/lexend-400.ttf');
}
@font-face {
  font-family: Lexend;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/lexend-600.ttf');
}
