from behalfly.core.errors import ApiError


class FileTooLargeError(ApiError):
    status_code = 413

    def __init__(self, max_bytes: int) -> None:
        super().__init__("file_too_large", f"file: Size is over the limit: max_bytes={max_bytes}")


class UnsupportedFileTypeError(ApiError):
    status_code = 415

    def __init__(self, accepted_types: frozenset[str]) -> None:
        super().__init__(
            "unsupported_file_type",
            "file: Content is corrupt or of another type: "
            f"accepted_types={','.join(sorted(accepted_types))}",
        )
