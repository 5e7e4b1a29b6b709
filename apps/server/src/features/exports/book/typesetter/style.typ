// `book` is a BookDocument. Its strings are inserted as values and never evaluated as markup.
#let book = json(bytes(sys.inputs.book))

#let colors = book.colors.pairs().map(((name, value)) => (name, rgb(value))).to-dict()

#let fallback-fonts = (
  "Noto Serif",
  "Noto Naskh Arabic",
  "Google Sans",
  "Noto Sans S Chinese",
  "Noto Sans Korean",
  "Noto Emoji",
)
#let serif = ("Literata", ..fallback-fonts)
#let sans = ("Inter", ..serif)
#let mono = ("IBM Plex Mono", ..serif)

#let geometry = (
  "a5": (
    width: 148mm,
    height: 210mm,
    margin: (inside: 21mm, outside: 17mm, top: 22mm, bottom: 24mm),
    body-size: 10.5pt,
  ),
  "6x9": (
    width: 6in,
    height: 9in,
    margin: (inside: 22mm, outside: 18mm, top: 24mm, bottom: 26mm),
    body-size: 11pt,
  ),
).at(book.pageSize)

#let text-width = geometry.width - geometry.margin.inside - geometry.margin.outside
#let text-height = geometry.height - geometry.margin.top - geometry.margin.bottom
#let leading = 0.8em
#let hairline = 0.5pt + colors.frame

// Letter-spacing breaks joined scripts, so this is for the book's own words and for numbers.
#let render-eyebrow(body, size: 7.5pt) = text(
  font: mono,
  size: size,
  tracking: 0.1em,
  fill: colors.spine,
  number-type: "lining",
  upper(body),
)

#let render-aside(body) = text(size: 0.88em, style: "italic", fill: colors.textSecondary, body)

#let render-accent-rule() = rect(width: 12mm, height: 1.2pt, fill: colors.accent)

#let get-story-label(story-id) = label("story-" + story-id)

// Needs a context.
#let get-story-page(story-id) = counter(page).at(get-story-label(story-id)).first()

// The page rule keeps an inserted blank page free of a running head and a page number.
#let break-to-recto() = {
  set page(header: none, footer: none)
  pagebreak(weak: true, to: "odd")
}

#let render-opener(title, caption: none, is-outlined: true) = {
  break-to-recto()
  v(text-height * 0.13)
  block(width: 100%, below: 15mm, sticky: true, {
    set align(center)
    stack(
      spacing: 6.5mm,
      heading(level: 1, outlined: is-outlined, bookmarked: true, title),
      ..if caption != none { (render-eyebrow(caption, size: 8.5pt),) },
      render-accent-rule(),
    )
  })
}
