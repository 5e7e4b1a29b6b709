#import "style.typ": *

#let spine-width = 9mm
#let frame-inset = 11mm

#let render-monogram(diameter) = {
  let letter = book.name.match(regex("[\p{L}\p{N}]\p{M}*"))
  let initial = if letter == none { book.name.clusters().first() } else { letter.text }
  circle(width: diameter, stroke: 0.7pt + colors.spine, inset: 0pt, align(
    center + horizon,
    text(size: diameter * 0.52, fill: colors.text, top-edge: "bounds", bottom-edge: "bounds", upper(initial)),
  ))
}

// Long names step down in size, so that they fit the cover and the title page.
#let render-name(size) = {
  let length = book.name.clusters().len()
  let longest-word = calc.max(..book.name.split(" ").map(word => word.clusters().len()))
  let scale = if length > 48 or longest-word > 20 { 0.5 } else if length > 26 or longest-word > 13 { 0.7 } else { 1 }
  set par(leading: 0.5em)
  text(size: size * scale, fill: colors.text, hyphenate: false, book.name)
}

#let render-subtitle() = text(
  size: 13pt,
  style: "italic",
  fill: colors.text,
  if book.hasOwnStories [A life, told aloud] else [A life, told by the family],
)

#let render-ribbon() = polygon(
  fill: colors.accent,
  (0mm, 0mm),
  (11mm, 0mm),
  (11mm, 34mm),
  (5.5mm, 28.5mm),
  (0mm, 34mm),
)

#let render-cover(spine-side, body) = page(
  fill: colors.fill,
  margin: 0mm,
  header: none,
  footer: none,
  numbering: none,
  {
    let inset = (left: frame-inset, right: frame-inset, y: frame-inset)
    inset.at(spine-side) += spine-width
    place(
      if spine-side == "left" { left } else { right },
      rect(width: spine-width, height: 100%, fill: colors.spine),
    )
    block(width: 100%, height: 100%, inset: inset, rect(
      width: 100%,
      height: 100%,
      stroke: 0.9pt + colors.frame,
      inset: 1.8mm,
      rect(width: 100%, height: 100%, stroke: hairline, inset: 9mm, align(center, body)),
    ))
    if spine-side == "left" { place(top + right, dx: -22mm, render-ribbon()) }
  },
)

#let render-front-cover() = render-cover("left", stack(
  3fr,
  render-monogram(36mm),
  13mm,
  render-name(31pt),
  9mm,
  render-subtitle(),
  4fr,
  if book.lifeYears != none { render-eyebrow(book.lifeYears, size: 9pt) },
  3mm,
))

#let render-back-cover() = render-cover("right", stack(
  1fr,
  render-monogram(16mm),
  7mm,
  text(style: "italic", fill: colors.text, book.familyName),
  1fr,
  render-eyebrow[Oftentold],
  3mm,
))
