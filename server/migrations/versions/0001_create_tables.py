"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_attempt_counters")),
    )
    op.create_table(
        "courses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column(
            "boundary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column(
            "grass_type",
            sa.Enum("cool", "warm", name="grasstype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "units",
            sa.Enum("metric", "us", name="unitsystem", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("first_day_of_week", sa.Integer(), nullable=False),
        sa.Column("firmness_unit", sa.Text(), nullable=False),
        sa.Column("logo_key", sa.Text(), nullable=True),
        sa.Column("brand_color", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_courses")),
    )
    op.create_table(
        "areas",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "green",
                "tee",
                "fairway",
                "rough",
                "bunker",
                "other",
                name="areakind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "polygon", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("size_m2", sa.Double(), nullable=False),
        sa.Column("surveyed_size_m2", sa.Double(), nullable=True),
        sa.Column("hole_number", sa.Integer(), nullable=True),
        sa.Column("member_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "hole_range",
            sa.Enum("all", "frontNine", "backNine", name="holerange", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("import_fingerprint", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], name=op.f("fk_areas_course_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_areas")),
    )
    op.create_index(
        op.f("ix_areas_course_id_import_fingerprint"),
        "areas",
        ["course_id", "import_fingerprint"],
        unique=True,
    )
    op.create_table(
        "machines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "greensMower",
                "teeMower",
                "fairwayMower",
                "roughMower",
                "roller",
                "bunkerRake",
                "sprayer",
                "spreader",
                "aerator",
                "blower",
                "utilityVehicle",
                "tractor",
                "other",
                name="machinecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("hour_meter", sa.Double(), nullable=False),
        sa.Column("baseline_meter", sa.Double(), nullable=False),
        sa.Column("baseline_set_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("service_interval_hours", sa.Double(), nullable=True),
        sa.Column("initial_service_meter", sa.Double(), nullable=False),
        sa.Column("last_service_meter", sa.Double(), nullable=False),
        sa.Column(
            "next_service_meter",
            sa.Double(),
            sa.Computed(
                "last_service_meter::numeric + service_interval_hours::numeric", persisted=True
            ),
            nullable=True,
        ),
        sa.Column(
            "service_due",
            sa.Boolean(),
            sa.Computed(
                "(hour_meter::numeric >= last_service_meter::numeric + service_interval_hours::numeric) IS TRUE",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("out_of_service", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], name=op.f("fk_machines_course_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_machines")),
    )
    op.create_index(op.f("ix_machines_course_id"), "machines", ["course_id"], unique=False)
    op.create_table(
        "measurement_targets",
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "greenSpeedFt",
                "moisturePercent",
                "firmness",
                "clipHeightMm",
                "clippingVolumeL",
                "soilTemperatureC",
                name="measurementtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("minimum", sa.Double(), nullable=False),
        sa.Column("maximum", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_measurement_targets_course_id")
        ),
        sa.PrimaryKeyConstraint("course_id", "type", name=op.f("pk_measurement_targets")),
    )
    op.create_table(
        "plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum("day", "week", name="planscope", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("draft", "published", name="planstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notice", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], name=op.f("fk_plans_course_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
        sa.UniqueConstraint(
            "course_id", "scope", "date", name=op.f("uq_plans_course_id_scope_date")
        ),
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "fungicide",
                "herbicide",
                "insecticide",
                "growthRegulator",
                "fertiliser",
                "wettingAgent",
                "other",
                name="productcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("manufacturer", sa.Text(), nullable=False),
        sa.Column("reg_number", sa.Text(), nullable=False),
        sa.Column("active_ingredient", sa.Text(), nullable=False),
        sa.Column("resistance_groups", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "unit",
            sa.Enum("L", "kg", name="productunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("max_rate_per_ha", sa.Double(), nullable=False),
        sa.Column(
            "label_rate_unit",
            sa.Enum(
                "L/ha",
                "mL/ha",
                "floz/1000ft2",
                "floz/acre",
                "kg/ha",
                "g/ha",
                "g/m2",
                "oz/1000ft2",
                "oz/acre",
                "lb/1000ft2",
                "lb/acre",
                name="rateunit",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("re_entry_hours", sa.Integer(), nullable=False),
        sa.Column("regulator_base_c", sa.Double(), nullable=True),
        sa.Column("regulator_target_degree_days", sa.Double(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], name=op.f("fk_products_course_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(op.f("ix_products_course_id"), "products", ["course_id"], unique=False)
    op.create_table(
        "risk_alert_states",
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("risk", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_risk_alert_states_course_id")
        ),
        sa.PrimaryKeyConstraint("course_id", "risk", name=op.f("pk_risk_alert_states")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("crew", "manager", "admin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "es", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("spray_cert_no", sa.Text(), nullable=True),
        sa.Column("spray_cert_expiry", sa.Date(), nullable=True),
        sa.Column("working_days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("shift_start", sa.Time(), nullable=False),
        sa.Column("shift_end", sa.Time(), nullable=False),
        sa.Column("push_tokens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], name=op.f("fk_users_course_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_course_id"), "users", ["course_id"], unique=False)
    op.create_table(
        "weather_days",
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("t_max", sa.Double(), nullable=True),
        sa.Column("t_min", sa.Double(), nullable=True),
        sa.Column("t_mean", sa.Double(), nullable=True),
        sa.Column("humidity", sa.Double(), nullable=True),
        sa.Column("precip_mm", sa.Double(), nullable=True),
        sa.Column("wind_kph", sa.Double(), nullable=True),
        sa.Column("evapotranspiration_mm", sa.Double(), nullable=True),
        sa.Column(
            "sky",
            sa.Enum(
                "clear",
                "partlyCloudy",
                "overcast",
                "fog",
                "drizzle",
                "rain",
                "snow",
                "thunderstorm",
                name="skycondition",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("morning_min_c", sa.Double(), nullable=True),
        sa.Column("frost_end", sa.Time(), nullable=True),
        sa.Column("pythium_alert", sa.Boolean(), nullable=True),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_weather_days_course_id")
        ),
        sa.PrimaryKeyConstraint("course_id", "date", name=op.f("pk_weather_days")),
    )
    op.create_table(
        "weather_fetch_states",
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("needs_backfill", sa.Boolean(), nullable=False),
        sa.Column("next_fetch_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "current_sample",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_weather_fetch_states_course_id")
        ),
        sa.PrimaryKeyConstraint("course_id", name=op.f("pk_weather_fetch_states")),
    )
    op.create_table(
        "weather_hours",
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("temp_c", sa.Double(), nullable=True),
        sa.Column("humidity", sa.Double(), nullable=True),
        sa.Column("precip_mm", sa.Double(), nullable=True),
        sa.Column("wind_kph", sa.Double(), nullable=True),
        sa.Column("wind_direction_deg", sa.Double(), nullable=True),
        sa.Column("gust_kph", sa.Double(), nullable=True),
        sa.Column("weather_code", sa.SmallInteger(), nullable=True),
        sa.Column("dew_point_c", sa.Double(), nullable=True),
        sa.Column("soil_temp_c", sa.Double(), nullable=True),
        sa.Column("evapotranspiration_mm", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_weather_hours_course_id")
        ),
        sa.PrimaryKeyConstraint("course_id", "time", name=op.f("pk_weather_hours")),
    )
    op.create_table(
        "absences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], name=op.f("fk_absences_course_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_absences_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_absences")),
    )
    op.create_index(
        op.f("ix_absences_course_id_end_date"), "absences", ["course_id", "end_date"], unique=False
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("table", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "before", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "after", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_audit_entries_course_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_audit_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_course_id_at_id"),
        "audit_entries",
        ["course_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_record_id"), "audit_entries", ["record_id"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_auth_sessions_token_hash")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("response_body", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_records_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "machine_services",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("machine_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("hour_meter", sa.Double(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_machine_services_course_id")
        ),
        sa.ForeignKeyConstraint(
            ["machine_id"], ["machines.id"], name=op.f("fk_machine_services_machine_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_machine_services_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_machine_services")),
    )
    op.create_index(
        op.f("ix_machine_services_machine_id_date"),
        "machine_services",
        ["machine_id", "date"],
        unique=False,
    )
    op.create_table(
        "measurements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("area_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "greenSpeedFt",
                "moisturePercent",
                "firmness",
                "clipHeightMm",
                "clippingVolumeL",
                "soilTemperatureC",
                name="measurementtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("corrected_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("fk_measurements_area_id")),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_measurements_course_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_measurements_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_measurements")),
    )
    op.create_index(
        op.f("ix_measurements_area_id_taken_at"),
        "measurements",
        ["area_id", "taken_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_measurements_course_id_taken_at_id"),
        "measurements",
        ["course_id", "taken_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_measurements_course_id_type_taken_at_id"),
        "measurements",
        ["course_id", "type", "taken_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_measurements_user_id_taken_at_id"),
        "measurements",
        ["user_id", "taken_at", "id"],
        unique=False,
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column(
            "format",
            sa.Enum("jpeg", "png", name="imageformat", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], name=op.f("fk_media_course_id")),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_media_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_notifications_course_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_next_attempt_at"),
        "notifications",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "one_time_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_one_time_tokens_user_id")),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_one_time_tokens")),
    )
    op.create_index(
        op.f("ix_one_time_tokens_user_id"), "one_time_tokens", ["user_id"], unique=False
    )
    op.create_table(
        "task_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("starter_key", sa.Text(), nullable=True),
        sa.Column(
            "icon",
            sa.Enum(
                "mower",
                "roller",
                "flag",
                "tee",
                "rake",
                "water",
                "spray",
                "seed",
                "leaf",
                "shovel",
                "shears",
                "tree",
                "magnifier",
                "ruler",
                "wrench",
                "clipboard",
                name="taskicon",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("area_id", sa.Uuid(), nullable=True),
        sa.Column(
            "area_kind",
            sa.Enum(
                "green",
                "tee",
                "fairway",
                "rough",
                "bunker",
                "other",
                name="areakind",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("crew_size", sa.Integer(), nullable=False),
        sa.Column(
            "machine_category",
            sa.Enum(
                "greensMower",
                "teeMower",
                "fairwayMower",
                "roughMower",
                "roller",
                "bunkerRake",
                "sprayer",
                "spreader",
                "aerator",
                "blower",
                "utilityVehicle",
                "tractor",
                "other",
                name="machinecategory",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("requires_certificate", sa.Boolean(), nullable=False),
        sa.Column("is_mowing", sa.Boolean(), nullable=False),
        sa.Column("cut_height_mm", sa.Double(), nullable=True),
        sa.Column("interval_days", sa.Integer(), nullable=True),
        sa.Column("max_rain_mm", sa.Double(), nullable=True),
        sa.Column("max_wind_kph", sa.Double(), nullable=True),
        sa.Column("avoid_frost", sa.Boolean(), nullable=False),
        sa.Column("before_play", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("fk_task_templates_area_id")),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_task_templates_course_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task_templates")),
        sa.UniqueConstraint("course_id", "name", name=op.f("uq_task_templates_course_id_name")),
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("area_id", sa.Uuid(), nullable=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("former_assignee_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("machine_id", sa.Uuid(), nullable=True),
        sa.Column("start", sa.Time(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("cut_direction", sa.Integer(), nullable=True),
        sa.Column("cut_height_mm", sa.Double(), nullable=True),
        sa.Column(
            "cleanup_pass",
            sa.Enum(
                "clockwise",
                "counterclockwise",
                "none",
                name="cleanuppass",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("ai_suggested", sa.Boolean(), nullable=False),
        sa.Column("original_task_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "todo",
                "inProgress",
                "done",
                "blocked",
                name="taskstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("blocked_reason", sa.Text(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("status_corrected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("fk_tasks_area_id")),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_tasks_assignee_id")),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], name=op.f("fk_tasks_course_id")),
        sa.ForeignKeyConstraint(["machine_id"], ["machines.id"], name=op.f("fk_tasks_machine_id")),
        sa.ForeignKeyConstraint(
            ["original_task_id"], ["tasks.id"], name=op.f("fk_tasks_original_task_id")
        ),
        sa.ForeignKeyConstraint(["plan_id"], ["plans.id"], name=op.f("fk_tasks_plan_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
    op.create_index(op.f("ix_tasks_course_id_type"), "tasks", ["course_id", "type"], unique=False)
    op.create_index(op.f("ix_tasks_original_task_id"), "tasks", ["original_task_id"], unique=False)
    op.create_index(
        op.f("ix_tasks_plan_id_assignee_id"), "tasks", ["plan_id", "assignee_id"], unique=False
    )
    op.create_table(
        "time_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("clock_in", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("auto_open_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("boundary_distance_m", sa.Double(), nullable=True),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("reviewed_flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "has_unreviewed_flag",
            sa.Boolean(),
            sa.Computed(
                "NOT flags <@ reviewed_flags OR (clock_out IS NOT NULL AND clock_out > auto_open_at AND NOT 'autoOpen' = ANY(reviewed_flags))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("added_by_manager", sa.Boolean(), nullable=False),
        sa.Column("corrected_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("clock_out >= clock_in", name=op.f("ck_time_entries_time_range")),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_time_entries_course_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_time_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_entries")),
    )
    op.create_index(
        op.f("ix_time_entries_course_id"),
        "time_entries",
        ["course_id"],
        unique=False,
        postgresql_where=sa.text("has_unreviewed_flag"),
    )
    op.create_index(
        op.f("ix_time_entries_course_id_clock_in_id"),
        "time_entries",
        ["course_id", "clock_in", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_time_entries_user_id_clock_in_id"),
        "time_entries",
        ["user_id", "clock_in", "id"],
        unique=False,
    )
    op.create_index(
        "uq_time_entries_open",
        "time_entries",
        ["course_id", "user_id", "work_date"],
        unique=True,
        postgresql_where=sa.text("clock_out IS NULL"),
    )
    op.create_table(
        "application_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("tank_mix_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("product_name", sa.Text(), nullable=False),
        sa.Column(
            "product_category",
            sa.Enum(
                "fungicide",
                "herbicide",
                "insecticide",
                "growthRegulator",
                "fertiliser",
                "wettingAgent",
                "other",
                name="productcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("manufacturer", sa.Text(), nullable=False),
        sa.Column("reg_number", sa.Text(), nullable=False),
        sa.Column("active_ingredient", sa.Text(), nullable=False),
        sa.Column("resistance_groups", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("max_rate_per_ha", sa.Double(), nullable=False),
        sa.Column("re_entry_hours", sa.Integer(), nullable=False),
        sa.Column("area_id", sa.Uuid(), nullable=False),
        sa.Column("area_name", sa.Text(), nullable=False),
        sa.Column("member_area_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("member_area_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("user_name", sa.Text(), nullable=False),
        sa.Column("cert_no", sa.Text(), nullable=False),
        sa.Column("cert_expiry", sa.Date(), nullable=True),
        sa.Column("supervisor_id", sa.Uuid(), nullable=True),
        sa.Column("supervisor_name", sa.Text(), nullable=True),
        sa.Column("supervisor_cert_no", sa.Text(), nullable=True),
        sa.Column("machine_id", sa.Uuid(), nullable=True),
        sa.Column("machine_name", sa.Text(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("restricted_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rate", sa.Double(), nullable=False),
        sa.Column(
            "rate_unit",
            sa.Enum(
                "L/ha",
                "mL/ha",
                "floz/1000ft2",
                "floz/acre",
                "kg/ha",
                "g/ha",
                "g/m2",
                "oz/1000ft2",
                "oz/acre",
                "lb/1000ft2",
                "lb/acre",
                name="rateunit",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("area_treated_m2", sa.Double(), nullable=False),
        sa.Column("total_qty", sa.Double(), nullable=False),
        sa.Column("water_l", sa.Double(), nullable=False),
        sa.Column("tank_size_l", sa.Double(), nullable=True),
        sa.Column("wind_kph", sa.Double(), nullable=False),
        sa.Column(
            "wind_dir",
            sa.Enum(
                "N",
                "NNE",
                "NE",
                "ENE",
                "E",
                "ESE",
                "SE",
                "SSE",
                "S",
                "SSW",
                "SW",
                "WSW",
                "W",
                "WNW",
                "NW",
                "NNW",
                name="winddirection",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("temp_c", sa.Double(), nullable=False),
        sa.Column("target", sa.Text(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "boomSprayer",
                "knapsack",
                "spotTreatment",
                "spreader",
                "other",
                name="applicationmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "site_type",
            sa.Enum(
                "turf",
                "ornamental",
                "hardSurface",
                "other",
                name="sitetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("eppo_code", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("warnings", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("acknowledged_warnings", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("corrected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("amends_id", sa.Uuid(), nullable=True),
        sa.Column("amendment_reason", sa.Text(), nullable=True),
        sa.Column("amendment_author_name", sa.Text(), nullable=True),
        sa.Column("voided", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["amends_id"], ["application_records.id"], name=op.f("fk_application_records_amends_id")
        ),
        sa.ForeignKeyConstraint(
            ["area_id"], ["areas.id"], name=op.f("fk_application_records_area_id")
        ),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_application_records_course_id")
        ),
        sa.ForeignKeyConstraint(
            ["machine_id"], ["machines.id"], name=op.f("fk_application_records_machine_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_application_records_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["supervisor_id"], ["users.id"], name=op.f("fk_application_records_supervisor_id")
        ),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_application_records_task_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_application_records_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_application_records")),
        sa.UniqueConstraint("amends_id", name=op.f("uq_application_records_amends_id")),
    )
    op.create_index(
        op.f("ix_application_records_course_id_restricted_until"),
        "application_records",
        ["course_id", "restricted_until"],
        unique=False,
    )
    op.create_index(
        op.f("ix_application_records_course_id_start_at_id"),
        "application_records",
        ["course_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_application_records_tank_mix_id"),
        "application_records",
        ["tank_mix_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_application_records_user_id_start_at_id"),
        "application_records",
        ["user_id", "start_at", "id"],
        unique=False,
    )
    op.create_table(
        "issues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("area_id", sa.Uuid(), nullable=True),
        sa.Column("machine_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "irrigation",
                "turfDamage",
                "hazard",
                "equipment",
                "other",
                name="issuecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "priority",
            sa.Enum("low", "med", "high", name="issuepriority", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "inProgress", "resolved", name="issuestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by_task", sa.Boolean(), nullable=False),
        sa.Column("status_corrected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("corrected_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("fk_issues_area_id")),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], name=op.f("fk_issues_course_id")),
        sa.ForeignKeyConstraint(["machine_id"], ["machines.id"], name=op.f("fk_issues_machine_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_issues_reporter_id")),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_issues_task_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_issues")),
        sa.UniqueConstraint("task_id", name=op.f("uq_issues_task_id")),
    )
    op.create_index(
        op.f("ix_issues_course_id_created_at_id"),
        "issues",
        ["course_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_issues_course_id_resolved_at"),
        "issues",
        ["course_id", "resolved_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_issues_course_id_status_created_at"),
        "issues",
        ["course_id", "status", "created_at"],
        unique=False,
    )
    op.create_table(
        "machine_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("machine_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("meter_start", sa.Double(), nullable=True),
        sa.Column("meter_end", sa.Double(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("corrected_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_machine_logs_course_id")
        ),
        sa.ForeignKeyConstraint(
            ["machine_id"], ["machines.id"], name=op.f("fk_machine_logs_machine_id")
        ),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_machine_logs_task_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_machine_logs_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_machine_logs")),
    )
    op.create_index(
        op.f("ix_machine_logs_course_id_date_id"),
        "machine_logs",
        ["course_id", "date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_machine_logs_machine_id_date_id"),
        "machine_logs",
        ["machine_id", "date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_machine_logs_machine_id_meter_end"),
        "machine_logs",
        ["machine_id", "meter_end"],
        unique=False,
    )
    op.create_index(op.f("ix_machine_logs_task_id"), "machine_logs", ["task_id"], unique=False)
    op.create_index(
        op.f("ix_machine_logs_user_id_date_id"),
        "machine_logs",
        ["user_id", "date", "id"],
        unique=False,
    )
    op.create_table(
        "issue_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("issue_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "edited",
                "taskCreated",
                "taskBlocked",
                "taskRemoved",
                "started",
                "resolved",
                "reopened",
                name="issueeventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_name", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_issue_events_course_id")
        ),
        sa.ForeignKeyConstraint(
            ["issue_id"], ["issues.id"], name=op.f("fk_issue_events_issue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_issue_events")),
    )
    op.create_index(op.f("ix_issue_events_issue_id"), "issue_events", ["issue_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_issue_events_issue_id"), table_name="issue_events")
    op.drop_table("issue_events")
    op.drop_index(op.f("ix_machine_logs_user_id_date_id"), table_name="machine_logs")
    op.drop_index(op.f("ix_machine_logs_task_id"), table_name="machine_logs")
    op.drop_index(op.f("ix_machine_logs_machine_id_meter_end"), table_name="machine_logs")
    op.drop_index(op.f("ix_machine_logs_machine_id_date_id"), table_name="machine_logs")
    op.drop_index(op.f("ix_machine_logs_course_id_date_id"), table_name="machine_logs")
    op.drop_table("machine_logs")
    op.drop_index(op.f("ix_issues_course_id_status_created_at"), table_name="issues")
    op.drop_index(op.f("ix_issues_course_id_resolved_at"), table_name="issues")
    op.drop_index(op.f("ix_issues_course_id_created_at_id"), table_name="issues")
    op.drop_table("issues")
    op.drop_index(
        op.f("ix_application_records_user_id_start_at_id"), table_name="application_records"
    )
    op.drop_index(op.f("ix_application_records_tank_mix_id"), table_name="application_records")
    op.drop_index(
        op.f("ix_application_records_course_id_start_at_id"), table_name="application_records"
    )
    op.drop_index(
        op.f("ix_application_records_course_id_restricted_until"), table_name="application_records"
    )
    op.drop_table("application_records")
    op.drop_index(
        "uq_time_entries_open",
        table_name="time_entries",
        postgresql_where=sa.text("clock_out IS NULL"),
    )
    op.drop_index(op.f("ix_time_entries_user_id_clock_in_id"), table_name="time_entries")
    op.drop_index(op.f("ix_time_entries_course_id_clock_in_id"), table_name="time_entries")
    op.drop_index(
        op.f("ix_time_entries_course_id"),
        table_name="time_entries",
        postgresql_where=sa.text("has_unreviewed_flag"),
    )
    op.drop_table("time_entries")
    op.drop_index(op.f("ix_tasks_plan_id_assignee_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_original_task_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_course_id_type"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_table("task_templates")
    op.drop_index(op.f("ix_one_time_tokens_user_id"), table_name="one_time_tokens")
    op.drop_table("one_time_tokens")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_next_attempt_at"),
        table_name="notifications",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_table("media")
    op.drop_index(op.f("ix_measurements_user_id_taken_at_id"), table_name="measurements")
    op.drop_index(op.f("ix_measurements_course_id_type_taken_at_id"), table_name="measurements")
    op.drop_index(op.f("ix_measurements_course_id_taken_at_id"), table_name="measurements")
    op.drop_index(op.f("ix_measurements_area_id_taken_at"), table_name="measurements")
    op.drop_table("measurements")
    op.drop_index(op.f("ix_machine_services_machine_id_date"), table_name="machine_services")
    op.drop_table("machine_services")
    op.drop_index(op.f("ix_idempotency_records_created_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_audit_entries_record_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_course_id_at_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_absences_course_id_end_date"), table_name="absences")
    op.drop_table("absences")
    op.drop_table("weather_hours")
    op.drop_table("weather_fetch_states")
    op.drop_table("weather_days")
    op.drop_index(op.f("ix_users_course_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("risk_alert_states")
    op.drop_index(op.f("ix_products_course_id"), table_name="products")
    op.drop_table("products")
    op.drop_table("plans")
    op.drop_table("measurement_targets")
    op.drop_index(op.f("ix_machines_course_id"), table_name="machines")
    op.drop_table("machines")
    op.drop_index(op.f("ix_areas_course_id_import_fingerprint"), table_name="areas")
    op.drop_table("areas")
    op.drop_table("courses")
    op.drop_table("attempt_counters")
