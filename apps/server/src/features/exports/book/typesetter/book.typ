#import "style.typ": *
#import "covers.typ": render-back-cover, render-front-cover
#import "front-matter.typ": render-colophon, render-contents, render-title-page
#import "story.typ": render-story
#import "back-matter.typ": render-index, render-places

#let is-recto() = calc.odd(here().page())

// A left page names the person, a right page the chapter, and a chapter's first page neither.
#let render-running-head() = context {
  let page-number = here().page()
  let chapter = query(heading.where(level: 1))
    .filter(entry => entry.location().page() <= page-number)
    .last(default: none)
  if chapter != none and chapter.location().page() != page-number {
    set text(size: 8.5pt, style: "italic", fill: colors.textSecondary)
    if is-recto() { align(right, chapter.body) } else { align(left, book.name) }
  }
}

#let render-page-number() = context align(
  if is-recto() { right } else { left },
  text(size: 9pt, fill: colors.textSecondary, counter(page).display("1")),
)

#set document(title: book.name, author: book.familyName)
#set page(
  width: geometry.width,
  height: geometry.height,
  margin: geometry.margin,
  binding: left,
  header-ascent: 34%,
  footer-descent: 36%,
)
#set text(
  font: serif,
  size: geometry.body-size,
  lang: book.language,
  dir: ltr,
  number-type: "old-style",
  top-edge: 0.7em,
)
#set par(leading: leading, spacing: leading)

#show heading: set text(weight: "regular", fill: colors.text, hyphenate: false)
#show heading: set par(leading: 0.55em)
#show heading.where(level: 1): set text(size: 28pt, number-type: "lining")
#show heading.where(level: 2): set text(size: geometry.body-size * 1.5)

#render-front-cover()
#break-to-recto()
#render-title-page()
#render-colophon()
#render-contents()

#break-to-recto()
#set page(numbering: "1", header: render-running-head(), footer: render-page-number())
#counter(page).update(1)

#for chapter in book.chapters {
  render-opener(chapter.title, caption: chapter.caption)
  for story in chapter.stories { render-story(story) }
}
#render-places()
#render-index()

// The back cover is a sheet of its own, with a blank inside.
#break-to-recto()
#page(header: none, footer: none, numbering: none)[]
#render-back-cover()
