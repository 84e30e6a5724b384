"""Every router of the HTTP API."""

from dewline.absences.router import router as absences_router
from dewline.accounts.profile_router import router as profile_router
from dewline.accounts.router import router as accounts_router
from dewline.application_records.router import router as application_records_router
from dewline.areas.router import router as areas_router
from dewline.audit.router import router as audit_router
from dewline.auth.router import public_router as public_auth_router
from dewline.auth.router import router as auth_router
from dewline.course_settings.router import router as course_settings_router
from dewline.dashboard.router import router as dashboard_router
from dewline.drafting.router import router as drafting_router
from dewline.health.router import router as health_router
from dewline.issues.router import router as issues_router
from dewline.machine_logs.router import router as machine_logs_router
from dewline.machines.router import router as machines_router
from dewline.measurements.router import router as measurements_router
from dewline.media.router import router as media_router
from dewline.notifications.router import router as notifications_router
from dewline.plans.issue_router import router as issue_tasks_router
from dewline.plans.router import router as plans_router
from dewline.products.router import router as products_router
from dewline.reports.router import router as reports_router
from dewline.snapshot.router import router as snapshot_router
from dewline.spreadsheets.router import router as spreadsheets_router
from dewline.summaries.router import router as summaries_router
from dewline.task_templates.router import router as task_templates_router
from dewline.time_entries.router import router as time_entries_router
from dewline.weather.router import router as weather_router

# A request is matched against the routes in order, so those of the app's launch come first.
ROUTERS = (
    health_router,
    snapshot_router,
    plans_router,
    notifications_router,
    time_entries_router,
    profile_router,
    weather_router,
    course_settings_router,
    products_router,
    task_templates_router,
    areas_router,
    machines_router,
    dashboard_router,
    application_records_router,
    spreadsheets_router,
    accounts_router,
    public_auth_router,
    auth_router,
    media_router,
    issues_router,
    issue_tasks_router,
    machine_logs_router,
    measurements_router,
    reports_router,
    drafting_router,
    absences_router,
    summaries_router,
    audit_router,
)
