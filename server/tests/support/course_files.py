"""Builds course files, and uploads them."""

import json
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from tests.support.areas import build_position, build_square


def build_feature(geometry, **properties):
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def build_green(east_m=0, north_m=0, **properties):
    return build_feature(build_square(east_m=east_m, north_m=north_m), golf="green", **properties)


def build_boundary(side_m=1000, east_m=0, **properties):
    return build_feature(build_square(side_m, east_m=east_m), leisure="golf_course", **properties)


def build_hole_line(*offsets_m, **properties):
    coordinates = [build_position(*offset) for offset in offsets_m]
    geometry = {"type": "LineString", "coordinates": coordinates}
    return build_feature(geometry, golf="hole", **properties)


def build_geojson(*features):
    return json.dumps({"type": "FeatureCollection", "features": features}, ensure_ascii=False)


def format_kml_ring(geometry):
    coordinates = " ".join(f"{lon},{lat},0" for lon, lat in geometry["coordinates"][0])
    return f"<LinearRing><coordinates>{coordinates}</coordinates></LinearRing>"


def build_kml_polygon(outer=None, inner=None):
    rings = f"<outerBoundaryIs>{format_kml_ring(outer or build_square())}</outerBoundaryIs>"
    if inner:
        rings += f"<innerBoundaryIs>{format_kml_ring(inner)}</innerBoundaryIs>"
    return f"<Polygon>{rings}</Polygon>"


def build_placemark(name, content=None):
    return f"<Placemark><name>{name}</name>{content or build_kml_polygon()}</Placemark>"


def build_kml_folder(name, *children):
    return f"<Folder><name>{name}</name>{''.join(children)}</Folder>"


def build_kml(*children):
    return (
        '<?xml version="1.0" encoding="UTF-8"?><kml xmlns="http://www.opengis.net/kml/2.2">'
        f"<Document>{''.join(children)}</Document></kml>"
    )


def build_zip(contents_by_name):
    buffer = BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def upload_course_file(user, content, **params):
    data = content.encode() if isinstance(content, str) else content
    return user.post("/areas/import", params=params, files={"file": ("course", data)})


def import_course(admin, content, **params):
    return upload_course_file(admin, content, **params).raise_for_status().json()


def import_features(admin, *features, **params):
    return import_course(admin, build_geojson(*features), **params)


def get_areas_by_name(user):
    return {area["name"]: area for area in user.list_items("/areas")}


def list_member_names(user, group_name):
    areas = get_areas_by_name(user)
    names_by_id = {area["id"]: name for name, area in areas.items()}
    return [names_by_id[member_id] for member_id in areas[group_name]["memberIds"]]


def list_names(result):
    return [area["name"] for area in result["areas"]]
