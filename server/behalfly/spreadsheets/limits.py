MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_UNPACKED_BYTES = 30 * 1024 * 1024
MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 100
# The header is one of this many first non-empty rows.
HEADER_SEARCH_ROW_COUNT = 30
# The length to which a response cuts the text that it quotes from a file.
MAX_EXCERPT_LENGTH = 60
# A small workbook can span millions of empty cells, so the parser process has limits of its own.
MAX_PARSER_MEMORY_BYTES = 1024 * 1024 * 1024
PARSER_TIMEOUT_SECONDS = 60
