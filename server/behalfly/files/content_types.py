"""The types in which files are stored. Every other image format is converted to one of them."""

PDF = "application/pdf"
DOCX = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
JPEG = "image/jpeg"
PNG = "image/png"

PDF_OR_IMAGE = frozenset({PDF, JPEG, PNG})
PDF_OR_DOCX = frozenset({PDF, DOCX})

# The first extension of a type is the one given to a file whose name has none of them.
EXTENSIONS = {PDF: (".pdf",), DOCX: (".docx",), JPEG: (".jpg", ".jpeg"), PNG: (".png",)}
