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
)

#let colors = (
  header: rgb("#FF8A37"),
  secondary: rgb("#1B365D"),
  text: rgb("#111827"),
  text-secondary: rgb("#4B5563"),
  surface-muted: rgb("#F0F2F5"),
  border: rgb("#E5E7EB"),
)
