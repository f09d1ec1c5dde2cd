#import "/pdf/theme.typ": colors, data, fonts

#set document(title: data.siteName)
#set page(paper: "a4", margin: 10mm)
#set text(font: fonts, fill: colors.text, size: 11pt)
#set par(leading: 0.45em, spacing: 0pt)
#set block(spacing: 0pt)
#set align(center)

#let (primary, ..others) = data.translations

#let localised(translation, key, ..style) = text(
  dir: if translation.direction == "rtl" { rtl } else { ltr },
  ..style,
  translation.at(key),
)

// Shrinks `body` until it fits one line, because a name can have 100 characters.
#let fit-line(body) = layout(size => {
  let width = measure(body).width
  scale(calc.min(1, size.width / width) * 100%, reflow: true, box(width: width, body))
})

#let header = block(width: 100%, fill: colors.header, radius: 6mm, inset: (x: 8mm, y: 7mm), stack(
  spacing: 4.5mm,
  fit-line(text(size: 15pt, data.organisationName)),
  fit-line(text(size: 38pt, weight: 600, data.siteName)),
  fit-line(localised(primary, "title", size: 19pt, weight: 600)),
))

#let code-tiles = stack(dir: ltr, spacing: 3mm, ..data.code.clusters().map(character => box(
  width: 19mm,
  height: 21mm,
  radius: 4mm,
  fill: colors.surface-muted,
  align(horizon, text(size: 38pt, weight: 600, fill: colors.secondary, character)),
)))

#let step-keys = ("scan", "learn", "sign")

// One row for each language, so that a reader follows a single line across the three pictures.
#let steps = grid(
  columns: (1fr,) * 3,
  inset: (x: 2mm, y: 2.1mm),
  align: center + horizon,
  stroke: (x, y) => if y > 1 { (top: 0.5pt + colors.border) },
  ..step-keys.enumerate().map(((index, key)) => box({
    image(key + ".svg", width: 27mm)
    place(top + left, dx: -2mm, circle(radius: 4mm, fill: colors.secondary, inset: 0pt, align(
      center + horizon,
      text(size: 13pt, weight: 600, fill: white, str(index + 1)),
    )))
  })),
  ..step-keys.map(key => localised(primary, key, size: 13pt, weight: 600)),
  ..others.map(translation => step-keys.map(key => localised(translation, key, size: 10pt))).flatten(),
)

// The QR code takes whatever height the text leaves, so the poster is always one page.
#grid(
  columns: 100%,
  rows: (auto, 1fr, auto, auto, auto),
  header,
  pad(y: 4mm, image(bytes(data.qrCodeSvg), format: "svg", height: 100%, width: 100%, fit: "contain")),
  pad(bottom: 3.5mm, localised(primary, "codeLabel", size: 14pt, fill: colors.text-secondary)),
  pad(bottom: 5mm, code-tiles),
  steps,
)
