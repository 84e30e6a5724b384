"""Selects a reader by the file's content, since phones report unreliable names and media types."""

import zlib
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile

from dewline.areas.importing.features import SourceFeature
from dewline.areas.importing.geojson_reader import read_geojson
from dewline.areas.importing.kml_reader import read_kml
from dewline.uploads import (
    MAX_IMPORT_BYTES,
    UnreadableFileError,
    UnsupportedFileTypeError,
    decode_text,
    is_zip_archive,
    open_zip_archive,
)


def extract_kml(data: bytes) -> bytes:
    """Return the main document of a KMZ archive: the first .kml member nearest its root."""
    archive = open_zip_archive(data)
    members = [
        member
        for member in archive.infolist()
        if member.filename.lower().endswith(".kml")
        and member.compress_type in {ZIP_STORED, ZIP_DEFLATED}
    ]
    if not members:
        raise UnsupportedFileTypeError("ZIP archive has no stored or deflated .kml member")
    document = min(members, key=lambda member: member.filename.count("/"))
    try:
        with archive.open(document) as stream:
            # The explicit size bounds memory even if the archive understates the member's size.
            return stream.read(MAX_IMPORT_BYTES)
    except (BadZipFile, EOFError, RuntimeError, ValueError, zlib.error) as error:
        raise UnreadableFileError(f"ZIP member {document.filename!r}: {error}") from error


def read_features(data: bytes) -> list[SourceFeature]:
    text = decode_text(extract_kml(data) if is_zip_archive(data) else data).lstrip()
    if text.startswith("{"):
        return read_geojson(text)
    if text.startswith("<") and "kml" in text:
        return read_kml(text)
    raise UnsupportedFileTypeError("file is not GeoJSON, KML or KMZ")
