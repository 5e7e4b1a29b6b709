#import "style.typ": *

#let pdfs = json(bytes(sys.inputs.pdfs))

#let qr-code-size = 18mm
// Typst lays out an image at 72 dpi. This scale keeps a small image at 150 dpi or more.
#let max-image-scale = 72 / 150

#let status-notes = (
  rough_draft: [Rough draft.],
  omitted: [This story is recorded. Its words are still to be corrected.],
  missing: [This story is recorded, and has not been written down.],
)

#let render-details(story) = {
  let parts = (
    if story.date != none { render-eyebrow(story.date) },
    if story.places.len() > 0 { render-aside(story.places.join(", ")) },
    if story.tellerName != none { render-aside[Told by #story.tellerName] },
  )
  parts.filter(part => part != none).join(text(fill: colors.frame)[#h(0.5em)·#h(0.5em)])
}

#let render-qr-code(code) = link(code.url, stack(
  spacing: 2.6mm,
  image(bytes(code.svg), format: "svg", width: qr-code-size),
  box(width: qr-code-size, align(center, render-eyebrow(size: 6pt, if code.isVideo [Watch] else [Listen]))),
))

#let render-heading(story) = block(above: 12mm, below: 5mm, sticky: true, breakable: false, {
  let details = render-details(story)
  let titles = stack(
    spacing: 3.6mm,
    [#heading(level: 2, story.title)#get-story-label(story.id)],
    ..if details != none { (details,) },
  )
  if story.qrCode == none {
    titles
  } else {
    grid(columns: (1fr, auto), column-gutter: 7mm, align: horizon, titles, render-qr-code(story.qrCode))
  }
})

#let render-paragraphs(paragraphs) = {
  set par(justify: true)
  for (index, paragraph) in paragraphs.enumerate() {
    set text(dir: if paragraph.isRightToLeft { rtl } else { ltr }, costs: (hyphenation: 200%))
    par(first-line-indent: (amount: if index == 0 { 0em } else { 1.3em }, all: true), paragraph.text)
  }
}

#let render-caption(caption) = block(width: text-width * 0.86, above: 3.5mm, {
  set par(leading: 0.6em)
  render-aside(caption)
})

#let render-figure(body, caption) = block(width: 100%, above: 7mm, below: 7mm, breakable: false, {
  set align(center)
  body
  if caption != "" { render-caption(caption) }
})

// A letter is printed as large as the page allows, so that its handwriting can be read.
#let render-image(attachment, page-number: 1) = context {
  let is-letter = attachment.kind == "letter" or attachment.isPdf
  let size = measure(image(attachment.fileName, page: page-number))
  let caption-height = measure(render-caption(attachment.caption)).height
  let scale = calc.min(
    text-width / size.width,
    (if is-letter { text-height * 0.86 - caption-height } else { text-height * 0.5 }) / size.height,
    if attachment.isPdf { 1 } else { max-image-scale },
  )
  block(
    stroke: if is-letter { hairline },
    image(attachment.fileName, page: page-number, width: size.width * scale, height: size.height * scale),
  )
}

#let render-pdf(attachment) = {
  let (pageCount: page-count, isComplete: is-complete) = pdfs.at(attachment.fileName)
  for page-number in range(1, page-count + 1) {
    let caption = if page-number == 1 { attachment.caption } else { "" }
    render-figure(render-image(attachment, page-number: page-number), caption)
  }
  if not is-complete {
    let note = if page-count == 0 [A document is kept with this story] else [The rest of this document is kept]
    render-figure(
      rect(stroke: hairline, inset: 4mm, render-aside[#note in Oftentold.]),
      if page-count == 0 { attachment.caption } else { "" },
    )
  }
}

#let render-note(note) = {
  let source = if note.storyId == none [in their own book] else {
    link(get-story-label(note.storyId))[page~#context get-story-page(note.storyId)]
  }
  par[#note.tellerName tells it too: #text(font: serif, style: "italic", size: 1.08em, note.title), #source.]
}

#let render-notes(notes) = block(
  above: 6mm,
  inset: (left: 4mm, y: 1mm),
  stroke: (left: 1.2pt + colors.accent),
  breakable: false,
  {
    set text(font: sans, size: 8.5pt, fill: colors.textSecondary, number-type: "lining")
    set par(leading: 0.7em, spacing: 1em)
    par(render-eyebrow(size: 6.5pt)[Same moment])
    notes.map(render-note).join()
  },
)

#let render-story(story) = {
  render-heading(story)
  if story.question != none {
    block(below: 4.5mm, sticky: true, text(style: "italic", fill: colors.text, story.question))
  }
  if story.textStatus in status-notes {
    let note = status-notes.at(story.textStatus)
    block(below: 4mm, sticky: story.paragraphs.len() > 0, render-aside(note))
  }
  render-paragraphs(story.paragraphs)
  if story.notes.len() > 0 { render-notes(story.notes) }
  for attachment in story.attachments {
    if attachment.isPdf { render-pdf(attachment) } else { render-figure(render-image(attachment), attachment.caption) }
  }
}
