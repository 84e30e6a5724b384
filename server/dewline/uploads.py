"""The size limit, text decoding and ZIP handling that file imports share."""

from io import BytesIO
from math import inf
from zipfile import BadZipFile, ZipFile

from charset_normalizer import from_bytes
from fastapi import UploadFile

from dewline.errors import ApiError, InvalidInputError

MAX_IMPORT_BYTES = 20 * 1024 * 1024
ZIP_SIGNATURE = b"PK\x03\x04"
# In order of precedence. charset-normalizer's own ranking misreads short and mixed-script files.
TEXT_ENCODINGS = ["utf_8", "utf_16", "cp1252"]


class FileTooLargeError(ApiError):
    status_code = 413
    code = "file_too_large"


class UnsupportedFileTypeError(InvalidInputError):
    code = "unsupported_file_type"


class UnreadableFileError(InvalidInputError):
    """The file is of a supported type, but is truncated, corrupt or encrypted."""

    code = "unreadable_file"


async def read_import_file(upload: UploadFile) -> bytes:
    data = await upload.read(MAX_IMPORT_BYTES + 1)
    if len(data) > MAX_IMPORT_BYTES:
        raise FileTooLargeError(f"file size {upload.size} exceeds {MAX_IMPORT_BYTES} bytes")
    return data


def decode_text(data: bytes) -> str:
    matches = from_bytes(data, cp_isolation=TEXT_ENCODINGS, threshold=inf)
    if not matches:
        raise UnsupportedFileTypeError(f"file is not text in any of {TEXT_ENCODINGS}")
    return str(min(matches, key=lambda match: TEXT_ENCODINGS.index(match.encoding)))


def is_zip_archive(data: bytes) -> bool:
    return data.startswith(ZIP_SIGNATURE)


def open_zip_archive(data: bytes) -> ZipFile:
    """Return the archive, unless its members exceed MAX_IMPORT_BYTES when uncompressed."""
    try:
        archive = ZipFile(BytesIO(data))
    except (BadZipFile, NotImplementedError, ValueError) as error:
        raise UnreadableFileError(f"ZIP archive is invalid: {error}") from error
    uncompressed_size = sum(member.file_size for member in archive.infolist())
    if uncompressed_size > MAX_IMPORT_BYTES:
        raise FileTooLargeError(
            f"uncompressed size {uncompressed_size} exceeds {MAX_IMPORT_BYTES} bytes"
        )
    return archive
