// What every template shares. `data` is the object given to `renderPdf`.
#let data = json(bytes(sys.inputs.data))

#let fonts = (
  "Lexend",
  "Noto Sans",
  "Noto Sans Arabic",
  "Noto Sans Devanagari",
  "Noto Sans Gurmukhi",
  "Noto Sans Thai",
  "Noto Sans SC",
  "Noto Sans KR",
  "Noto Sans Armenian",
  "Noto Sans Bengali",
  "Noto Sans Ethiopic",
  "Noto Sans Georgian",
  "Noto Sans Gujarati",
  "Noto Sans Hebrew",
  "Noto Sans Kannada",
  "Noto Sans Khmer",
  "Noto Sans Lao",
  "Noto Sans Malayalam",
  "Noto Sans Myanmar",
  "Noto Sans Sinhala",
  "Noto Sans Syriac",
  "Noto Sans Tamil",
  "Noto Sans Telugu",
  "Noto Serif Tibetan",
)

#let colors = (
  header: rgb("#FF8A37"),
  secondary: rgb("#1B365D"),
  text: rgb("#111827"),
  text-secondary: rgb("#4B5563"),
  surface-muted: rgb("#F0F2F5"),
  border: rgb("#E5E7EB"),
)
