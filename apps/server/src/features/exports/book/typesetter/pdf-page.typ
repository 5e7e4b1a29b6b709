// Compiles only when the page exists and can be embedded.
#image(sys.inputs.fileName, page: int(sys.inputs.pageNumber))
