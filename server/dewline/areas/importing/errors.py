from dewline.errors import InvalidInputError


class TooManyAreasError(InvalidInputError):
    code = "too_many_areas"


class ProjectedCoordinatesError(InvalidInputError):
    code = "projected_coordinates"


class NoAreasFoundError(InvalidInputError):
    code = "no_areas_found"


class CourseSelectionError(InvalidInputError):
    code = "course_selection_required"
