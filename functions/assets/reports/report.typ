// Joins the pages of a report's parts, and adds the footers.
#import "/pdf/theme.typ": data
#import "pageStyle.typ": caption, report-page

#set document(title: data.title + ": " + data.organisationName)
#show: report-page

#for (index, (path, pageNumber)) in data.pages.enumerate() {
  page(
    background: image("/" + path, page: pageNumber),
    footer: grid(
      columns: (1fr, auto),
      column-gutter: 8mm,
      caption(data.organisationName + " · " + data.title + " · " + data.createdAt),
      caption("Page " + str(index + 1) + " of " + str(data.pages.len())),
    ),
    none,
  )
}
