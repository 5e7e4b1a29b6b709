#import "style.typ": *

#let marker-radius = 1.2mm
#let rail-gap = 6mm
// What fits below the opener of the index, with room for entries that wrap.
#let index-lines-per-column = 16

// A filled marker is a place of residence.
#let render-place(entry) = {
  let details = (entry.area, if entry.isResidence [lived here]).filter(part => part != none)
  let description = block(width: 100%, stroke: (left: hairline), inset: (left: rail-gap, y: 3mm), {
    place(dx: -rail-gap - marker-radius, dy: 0.4mm, circle(
      radius: marker-radius,
      stroke: 0.7pt + colors.spine,
      fill: if entry.isResidence { colors.spine } else { white },
    ))
    stack(
      spacing: 2.6mm,
      text(size: 1.2em, fill: colors.text, entry.name),
      ..if details.len() > 0 { (render-aside(details.join(" · ")),) },
    )
  })
  block(spacing: 0mm, breakable: false, grid(
    columns: (34%, 1fr),
    align: (right, left),
    pad(right: rail-gap, top: 3.7mm, if entry.years != none { render-eyebrow(entry.years, size: 8pt) }),
    description,
  ))
}

#let render-places() = if book.places.len() > 0 {
  render-opener("Places of a life")
  book.places.map(render-place).join()
}

// Turns (3, 4, 5, 9) into "3–5, 9".
#let format-pages(page-numbers) = {
  let ranges = ()
  for number in page-numbers.sorted().dedup() {
    if ranges.len() > 0 and ranges.last().end == number - 1 {
      ranges.last().end = number
    } else {
      ranges.push((start: number, end: number))
    }
  }
  ranges.map(((start, end)) => if start == end { str(start) } else { str(start) + "–" + str(end) }).join(", ")
}

// The left-to-right mark keeps the numbers after a right-to-left name in order.
#let render-index-entry(entry) = par(hanging-indent: 1.2em, {
  entry.name + "\u{200E}"
  if entry.qualifier != none { text(fill: colors.textSecondary)[ (#entry.qualifier)] }
  h(0.7em)
  context format-pages(entry.storyIds.map(get-story-page))
})

#let render-index-section(title, entries) = {
  block(above: 8mm, below: 4mm, sticky: true, render-eyebrow(title))
  entries.map(render-index-entry).join()
}

#let render-index() = {
  let sections = (("People", book.personIndex), ("Places", book.placeIndex)).filter(
    ((_, entries)) => entries.len() > 0,
  )
  if sections.len() == 0 { return }
  render-opener("Index")
  set text(size: 9pt)
  set par(leading: 0.62em, spacing: 0.85em)
  let has-column-per-section = book.personIndex.len() <= index-lines-per-column
  let separator = if has-column-per-section { colbreak() }
  columns(2, gutter: 7mm, sections.map(section => render-index-section(..section)).join(separator))
}
