from dewline.reports.contents import (
    hours,
    issues,
    job_board,
    machine_usage,
    measurements,
    spray_register,
)
from dewline.reports.schemas import ReportType

DEFINITIONS = {
    ReportType.HOURS: hours.DEFINITION,
    ReportType.SPRAY_REGISTER: spray_register.DEFINITION,
    ReportType.MACHINE_USAGE: machine_usage.DEFINITION,
    ReportType.MEASUREMENTS: measurements.DEFINITION,
    ReportType.ISSUES: issues.DEFINITION,
    ReportType.JOB_BOARD: job_board.DEFINITION,
}
