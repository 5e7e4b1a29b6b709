#import "style.typ": *
#import "covers.typ": render-name, render-subtitle

#let stories = book.chapters.map(chapter => chapter.stories).sum(default: ())

// The stored portrait is 512 pixels square, which is 300 dpi at this size.
#let portrait-size = 43mm

#let render-portrait() = box(
  radius: (top: portrait-size / 2),
  clip: true,
  image(book.portraitFileName, width: portrait-size, height: portrait-size),
)

#let render-title-page() = page(align(center, stack(
  2fr,
  ..if book.portraitFileName != none { (render-portrait(), 12mm) },
  render-name(27pt),
  8mm,
  render-accent-rule(),
  8mm,
  render-subtitle(),
  ..if book.lifeYears != none { (7mm, render-eyebrow(book.lifeYears, size: 8.5pt)) },
  4fr,
  text(fill: colors.textSecondary, book.familyName),
)))

#let render-colophon() = page({
  set text(size: 8.5pt, fill: colors.textSecondary)
  set par(spacing: 1.7em)
  v(1fr)
  block(width: 76%)[
    The stories in this book were told aloud and recorded by the family. They are printed in the words they were told in.

    #if stories.any(story => story.textStatus == "rough_draft") [
      A story marked _rough draft_ was written down automatically and has not been corrected. Some of its words will be wrong.
    ]

    #if stories.any(story => story.qrCode != none) [
      To hear a story, point a phone’s camera at the code beside its title.
    ]

    Made with Oftentold in #book.editionDate. \
    Set in Literata.
  ]
})

#let render-contents-entry(entry) = {
  let is-chapter = entry.level == 1
  // A chapter of stories needs no page number, because its first story has the same one.
  let has-stories = is-chapter and book.chapters.any(chapter => [#chapter.title] == entry.element.body)
  set par(leading: 0.55em)
  block(
    above: if is-chapter { 1.6em } else { 0.85em },
    inset: (left: if is-chapter { 0mm } else { 5mm }),
    sticky: is-chapter,
    link(entry.element.location(), grid(
      columns: (1fr, 12mm),
      align: (left, right + bottom),
      if is-chapter {
        text(size: 1.15em, fill: colors.text, number-type: "lining", entry.body())
      } else {
        text(size: 0.95em, entry.body())
      },
      if not has-stories {
        text(size: 0.95em, fill: colors.textSecondary, entry.page())
      },
    )),
  )
}

#let render-contents() = {
  show outline.entry: render-contents-entry
  render-opener("Contents", is-outlined: false)
  outline(title: none, depth: 2)
}
