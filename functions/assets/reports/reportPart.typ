// Consecutive rows of a report, without footers.
#import "/pdf/theme.typ": colors, data
#import "pageStyle.typ": caption, report-page

#let svg(source, ..size) = image(bytes(source), format: "svg", ..size)

#show: report-page

#if data.isFirstPart {
  block(width: 100%, radius: 4mm, fill: colors.secondary, inset: 6mm, grid(
    columns: (auto, 1fr, auto),
    column-gutter: 5mm,
    align: horizon,
    svg(data.logoSvg, width: 13mm),
    stack(
      spacing: 2.8mm,
      text(size: 17pt, weight: 600, fill: white, data.title),
      text(size: 10.5pt, fill: white, data.organisationName + if data.abn != none { " · ABN " + data.abn }),
    ),
    grid(
      columns: data.figures.len(),
      column-gutter: 3mm,
      ..data.figures.map(((label, value)) => box(fill: white, radius: 2.5mm, inset: (x: 4mm, y: 3mm), stack(
        spacing: 2mm,
        text(size: 15pt, weight: 600, fill: colors.secondary, value),
        caption(label),
      ))),
    ),
  ))

  block(width: 100%, radius: 3mm, fill: colors.surface-muted, inset: 4mm, grid(
    columns: (1fr,) * data.scopeLines.len() + (2.2fr,),
    column-gutter: 5mm,
    ..(data.scopeLines + (("Created", data.createdAt),)).map(((label, value)) => stack(
      spacing: 2mm,
      caption(label),
      text(size: 9pt, weight: 600, value),
    )),
  ))
}

#let render-cell(cell) = if type(cell) == str {
  cell
} else if "svg" in cell {
  svg(cell.svg, width: 100%, height: 8mm, fit: "contain")
} else {
  text(weight: 600, fill: rgb("#B91C1C"), cell.alert)
}

#let total-width = data.columns.map(column => column.width).sum()
#let widths = data.columns.map(column => column.width / total-width * 100%)

// Typst reuses the layout of a block with repeated text, but never that of a table cell. So a row is one table
// cell with a block for each column, which takes half the time.
#let render-row(cells) = stack(
  dir: ltr,
  ..cells.zip(widths).map(((cell, width)) => align(horizon, block(width: width, inset: (x: 1.4mm, y: 2mm), cell))),
)

#if data.rows.len() == 0 {
  pad(y: 12mm, align(center, text(size: 11pt, data.emptyText)))
} else {
  set table.cell(breakable: false)
  table(
    columns: 100%,
    inset: 0pt,
    stroke: (x: none, y: 0.5pt + colors.border),
    fill: (_, row) => if row == 0 { colors.secondary },
    table.header(render-row(data.columns.map(column => text(weight: 600, fill: white, column.label)))),
    ..data.rows.map(row => [#metadata(none)<row>] + render-row(row.map(render-cell))),
  )
}

#if data.isLastPart {
  block(breakable: false, width: 100%, above: 6mm, radius: 3mm, stroke: 0.5pt + colors.border, inset: 4mm, stack(
    spacing: 2.5mm,
    ..if data.checkpoint != none {
      (
        text(weight: 600, "Fingerprint of checkpoint " + str(data.checkpoint.sequence)),
        text(size: 9pt, fill: colors.secondary, data.checkpoint.fingerprint),
        caption(
          "The checkpoint seals this organisation's audit log up to this report. To check the records, ask for their audit archive and open it at "
            + data.checkerUrl,
        ),
      )
    },
    ..data.notes.map(caption),
  ))
}

// On a page of its own, which the report leaves out, so that the query does not lay the table out again.
#page(context [#metadata((
  pageCount: here().page() - 1,
  rowPageNumbers: query(<row>).map(row => row.location().page()),
))<result>])
