#import "/pdf/theme.typ": colors, fonts

#let caption(body) = text(size: 7.5pt, fill: colors.text-secondary, body)

#let report-page(body) = {
  set text(font: fonts, fill: colors.text, size: 8pt)
  set page(paper: "a4", flipped: true, margin: (x: 12mm, top: 12mm, bottom: 18mm))
  body
}
