from behalfly.spreadsheets.schemas import ImportField, RowErrorCode


class UnreadableFileError(Exception):
    """Refuses the whole file. `line` and `value` locate the cause where one row is at fault."""

    def __init__(
        self, code: str, detail: str, line: int | None = None, value: str | None = None
    ) -> None:
        # Passing every argument lets pickle carry the error out of the parser process.
        super().__init__(code, detail, line, value)
        self.code = code
        self.detail = detail
        self.line = line
        self.value = value


class UnreadableRowError(Exception):
    def __init__(
        self, code: RowErrorCode, field: ImportField | None = None, value: str = ""
    ) -> None:
        super().__init__(f"Row is unreadable: code={code}, field={field}")
        self.code = code
        self.field = field
        self.value = value
