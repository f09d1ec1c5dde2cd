#import "/pdf/theme.typ": colors, data, fonts

#set document(title: "Induction certificate: " + data.moduleTitle)
#set page(paper: "a4", margin: 14mm)
#set text(font: fonts, fill: colors.text, size: 11pt)
#set par(leading: 0.55em, spacing: 0pt)
#set block(spacing: 0pt)

#let status-color = if data.isCurrent { rgb("#047857") } else { rgb("#B91C1C") }
#let svg(source, ..size) = image(bytes(source), format: "svg", ..size)
#let caption(body) = text(size: 9.5pt, fill: colors.text-secondary, body)

// A name or title can have 100 characters or more, and the certificate stays one page.
#let headline(value, size) = text(
  size: if value.len() > 44 { size * 0.55 } else { size },
  weight: 600,
  value.clusters().chunks(24).map(chunk => chunk.join()).join(if value.contains(" ") { "" } else { "\u{200B}" }),
)

#let fit-height(body) = layout(size => {
  let content = box(width: size.width, body)
  align(center + horizon, scale(calc.min(1, size.height / measure(content).height) * 100%, reflow: true, content))
})

#let stripes = rect(width: 100%, height: 4mm, fill: tiling(size: (10mm, 4mm), {
  place(rect(width: 10mm, height: 4mm, fill: colors.secondary))
  place(polygon(fill: rgb("#FF6B35"), (3mm, 0mm), (8mm, 0mm), (5mm, 4mm), (0mm, 4mm)))
}))

#let header = block(width: 100%, radius: 6mm, clip: true, fill: colors.secondary, stack(
  pad(x: 9mm, y: 8mm, grid(
    columns: (auto, 1fr, auto),
    column-gutter: 5mm,
    align: horizon,
    svg(data.logoSvg, width: 15mm),
    stack(
      spacing: 3mm,
      text(fill: rgb("#FFB98A"), "Lanyard"),
      text(size: 21pt, weight: 600, fill: white, "Induction certificate"),
    ),
    box(fill: white, radius: 3mm, inset: (x: 4mm, y: 3mm), text(weight: 600, fill: status-color, data.statusLabel)),
  )),
  stripes,
))

#let statement = align(center, stack(
  spacing: 6mm,
  pad(bottom: 3mm, svg(data.pictureSvg, width: 24mm)),
  text(fill: colors.secondary, headline(data.workerName, 32pt)),
  ..if data.companyName != none { (caption(data.companyName),) },
  text(size: 12pt, fill: colors.text-secondary, "completed and signed"),
  headline(data.moduleTitle, 23pt),
  ..if not data.isCurrent {
    (box(stroke: 1.5pt + status-color, radius: 3mm, inset: 3.5mm, text(
      size: 14pt,
      weight: 600,
      fill: status-color,
      data.statusLabel + ": this induction is not current",
    )),)
  },
))

#let facts = block(width: 100%, radius: 4mm, fill: colors.surface-muted, inset: 7mm, grid(
  columns: (1fr,) * 3,
  gutter: 7mm,
  ..data.facts.map(((label, value)) => stack(spacing: 2.5mm, caption(label), headline(value, 12pt))),
))

#let signature = stack(
  spacing: 3mm,
  box(width: 100%, height: 24mm, align(left + bottom, if data.signature.svg != none {
    svg(data.signature.svg, height: 24mm, width: 60mm, fit: "contain")
  } else {
    text(fill: colors.secondary, headline(data.signature.typedName, 18pt))
  })),
  line(length: 100%, stroke: 0.5pt + colors.text-secondary),
  align(left, text(
    dir: if data.declarationDirection == "rtl" { rtl } else { ltr },
    size: if data.declaration.len() > 120 { 7pt } else { 11pt },
    weight: 600,
    data.declaration,
  )),
  caption((if data.signature.svg == none { "Typed signature, " } else { "Signed " }) + data.signedAt),
)

#let issuer = stack(
  spacing: 3mm,
  caption("Issued by"),
  headline(data.organisationName, 14pt),
  caption(if data.abn != none { "ABN " + data.abn + " (as declared)" } else { "No ABN declared" }),
  caption("Set up from @" + data.creatorEmailDomain),
  ..if data.isSelfIssued {
    (text(size: 9.5pt, weight: 600, fill: rgb("#92400E"), "Self-issued: the worker was an admin of this organisation"),)
  },
)

#let notes = block(width: 100%, stroke: (top: 0.5pt + colors.border), inset: (top: 4mm), text(
  size: 8.5pt,
  fill: colors.text-secondary,
)[
  This is a copy of the record as checked on #data.checkedOn. A record can expire or be revoked later: for its
  present status, ask the worker for their Passport link. Check the name against photo ID. An induction is not a
  licence or a White Card. \
  Record #data.id
])

#grid(
  columns: 100%,
  rows: (auto, 1fr, auto, auto, auto),
  header,
  grid.cell(align: horizon, inset: (y: 4mm), fit-height(statement)),
  facts,
  pad(x: 7mm, y: 9mm, grid(columns: (1fr, 1fr), column-gutter: 12mm, align: bottom, signature, issuer)),
  notes,
)
