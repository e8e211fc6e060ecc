"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "reviewRequested",
                "submissionApproved",
                "submissionRejected",
                "signoffRequested",
                "submissionSignedOff",
                "commentAdded",
                "triggerSubmitted",
                "triggerRejected",
                "triggerAnswer",
                "actionAssigned",
                "actionOverdue",
                "actionClosed",
                "formOverdue",
                "certificationExpiring",
                "certificationExpired",
                "documentPublished",
                "documentReminder",
                "newsPosted",
                "equipmentOutOfService",
                "archiveReady",
                "archiveFailed",
                name="notificationtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "target_type",
            sa.Enum(
                "action",
                "archive",
                "company",
                "document",
                "employee",
                "equipment",
                "form",
                "news",
                "notification",
                "schedule",
                "site",
                "submission",
                "user",
                name="targettype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("person_name", sa.String(), nullable=True),
        sa.Column("day_count", sa.Integer(), nullable=True),
        sa.Column("deduplication_key", sa.String(), nullable=True),
        sa.Column("push_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_push",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("push_pending"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_notifications_deduplication",
        "notifications",
        ["user_id", "deduplication_key"],
        unique=True,
        postgresql_where=sa.text("deduplication_key IS NOT NULL"),
    )
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("timezone", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
    )
    op.create_table(
        "used_keys",
        sa.Column("key_id", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("key_id", name=op.f("pk_used_keys")),
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("client", "vendor", name="companykind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("contact_email", sa.String(), nullable=True),
        sa.Column(
            "contacts", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column("vendor_site_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_companies_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_index(op.f("ix_companies_org_id"), "companies", ["org_id"], unique=False)
    op.create_table(
        "device_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "rfid", "beacon", "fleetGps", name="devicesource", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("device_id", sa.String(), nullable=False),
        sa.Column("tag_id", sa.String(), nullable=True),
        sa.Column("tag_key", sa.String(), nullable=False),
        sa.Column("lat", sa.LargeBinary(), nullable=True),
        sa.Column("lng", sa.LargeBinary(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_device_events_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_events")),
    )
    op.create_index(
        op.f("ix_device_events_org_id_at_id"), "device_events", ["org_id", "at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_device_events_org_id_tag_key_at_id"),
        "device_events",
        ["org_id", "tag_key", "at", "id"],
        unique=False,
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("folder", sa.String(), nullable=False),
        sa.Column("requires_ack", sa.Boolean(), nullable=False),
        sa.Column("audience_site_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("audience_company_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("released", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_documents_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(
        op.f("ix_documents_org_id_title_id"), "documents", ["org_id", "title", "id"], unique=False
    )
    op.create_table(
        "form_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "published", "retired", name="formstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("confidential", sa.Boolean(), nullable=False),
        sa.Column("draft", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("draft_revision", sa.Integer(), nullable=False),
        sa.Column("has_unpublished_changes", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_form_templates_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_form_templates")),
    )
    op.create_index(op.f("ix_form_templates_org_id"), "form_templates", ["org_id"], unique=False)
    op.create_table(
        "required_courses",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("job_key", sa.String(), nullable=False),
        sa.Column("course_key", sa.String(), nullable=False),
        sa.Column("job_title", sa.String(), nullable=False),
        sa.Column("course_name", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_required_courses_org_id")
        ),
        sa.PrimaryKeyConstraint(
            "org_id", "job_key", "course_key", name=op.f("pk_required_courses")
        ),
    )
    op.create_table(
        "saved_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=True),
        sa.Column("query", sa.LargeBinary(), nullable=False),
        sa.Column("shared_with_supervisors", sa.Boolean(), nullable=False),
        sa.Column("shared_client_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["form_id"], ["form_templates.id"], name=op.f("fk_saved_reports_form_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_saved_reports_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_reports")),
    )
    op.create_index(
        op.f("ix_saved_reports_org_id_name_id"),
        "saved_reports",
        ["org_id", "name", "id"],
        unique=False,
    )
    op.create_table(
        "schedules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("site_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("user_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "admin",
                "supervisor",
                "employee",
                "client",
                "vendor",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column(
            "completion",
            sa.Enum(
                "eachPerson", "onePerSite", name="completionrule", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("recurrence", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("generated_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("recheck_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stopped_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_schedules_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["form_id"], ["form_templates.id"], name=op.f("fk_schedules_form_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_schedules_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedules")),
    )
    op.create_index(op.f("ix_schedules_org_id"), "schedules", ["org_id"], unique=False)
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["client_id"], ["companies.id"], name=op.f("fk_sites_client_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_sites_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
    )
    op.create_index(op.f("ix_sites_client_id"), "sites", ["client_id"], unique=False)
    op.create_index(op.f("ix_sites_org_id"), "sites", ["org_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "admin",
                "supervisor",
                "employee",
                "client",
                "vendor",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column("site_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_users_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_org_id_name_id"), "users", ["org_id", "name", "id"], unique=False
    )
    op.create_index(op.f("ix_users_org_id_role"), "users", ["org_id", "role"], unique=False)
    op.create_table(
        "api_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("prefix", sa.String(), nullable=False),
        sa.Column("secret_hash", sa.String(), nullable=False),
        sa.Column("scopes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_api_keys_created_by")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_api_keys_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_api_keys")),
        sa.UniqueConstraint("secret_hash", name=op.f("uq_api_keys_secret_hash")),
    )
    op.create_index(
        op.f("ix_api_keys_org_id_created_at_id"),
        "api_keys",
        ["org_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "archives",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("date_from", sa.Date(), nullable=False),
        sa.Column("date_to", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "building",
                "ready",
                "failed",
                "expired",
                name="archivestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("submission_count", sa.Integer(), nullable=False),
        sa.Column("rendered_count", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=True),
        sa.Column("storage_key", sa.Uuid(), nullable=True),
        sa.Column("file_key", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_archives_org_id")),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_archives_requester_id")
        ),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_archives_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_archives")),
    )
    op.create_index(
        op.f("ix_archives_org_id_created_at_id"),
        "archives",
        ["org_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_archives_status"), "archives", ["status"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("actor_name", sa.String(), nullable=False),
        sa.Column(
            "resource",
            sa.Enum(
                "session",
                "password",
                "user",
                "invite",
                "organisation",
                "site",
                "company",
                "employee",
                "training",
                "requirement",
                "equipment",
                "form",
                "schedule",
                "document",
                "report",
                "apiKey",
                name="auditresource",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "verb",
            sa.Enum(
                "signedIn",
                "signInFailed",
                "created",
                "updated",
                "deleted",
                "deactivated",
                "restored",
                "published",
                "revoked",
                "imported",
                name="auditverb",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("role", sa.String(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_audit_entries_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_org_id_at_id"), "audit_entries", ["org_id", "at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_org_id_resource_at_id"),
        "audit_entries",
        ["org_id", "resource", "at", "id"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_token", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "employees",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("job_title", sa.String(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("badge_tag", sa.String(), nullable=True),
        sa.Column("hired_on", sa.Date(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_employees_org_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_employees_site_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_employees_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_employees")),
        sa.UniqueConstraint("user_id", name=op.f("uq_employees_user_id")),
    )
    op.create_index(
        op.f("ix_employees_org_id_name_id"), "employees", ["org_id", "name", "id"], unique=False
    )
    op.create_index(op.f("ix_employees_site_id"), "employees", ["site_id"], unique=False)
    op.create_table(
        "equipment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("serial", sa.String(), nullable=False),
        sa.Column("tag_id", sa.String(), nullable=True),
        sa.Column("last_inspected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("inspection_form_id", sa.Uuid(), nullable=True),
        sa.Column("inspection_interval_days", sa.Integer(), nullable=True),
        sa.Column("out_of_service", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("service_reason", sa.LargeBinary(), nullable=True),
        sa.Column("service_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["inspection_form_id"],
            ["form_templates.id"],
            name=op.f("fk_equipment_inspection_form_id"),
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_equipment_org_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_equipment_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_equipment")),
    )
    op.create_index(
        op.f("ix_equipment_org_id_name_id"), "equipment", ["org_id", "name", "id"], unique=False
    )
    op.create_index(op.f("ix_equipment_site_id"), "equipment", ["site_id"], unique=False)
    op.create_table(
        "form_versions",
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("definition", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("published_by", sa.Uuid(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["published_by"], ["users.id"], name=op.f("fk_form_versions_published_by")
        ),
        sa.ForeignKeyConstraint(
            ["template_id"], ["form_templates.id"], name=op.f("fk_form_versions_template_id")
        ),
        sa.PrimaryKeyConstraint("template_id", "version", name=op.f("pk_form_versions")),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "photo",
                "video",
                "document",
                "signature",
                name="mediakind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("mime", sa.String(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.Uuid(), nullable=False),
        sa.Column("file_key", sa.LargeBinary(), nullable=False),
        sa.Column("received_bytes", sa.Integer(), nullable=False),
        sa.Column("uploaded", sa.Boolean(), nullable=False),
        sa.Column("attached", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_media_org_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(
        "ix_media_unused",
        "media",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("NOT attached"),
    )
    op.create_table(
        "news_posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum("company", "site", name="newsscope", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("site_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("push", sa.Boolean(), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removed", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(scope = 'site') = (site_id IS NOT NULL)", name=op.f("ck_news_posts_scope_site")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_news_posts_author_id")),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_news_posts_org_id")
        ),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_news_posts_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_news_posts")),
    )
    op.create_index(
        op.f("ix_news_posts_org_id_posted_at_id"),
        "news_posts",
        ["org_id", "posted_at", "id"],
        unique=False,
    )
    op.create_table(
        "password_resets",
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id")),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_password_resets")),
    )
    op.create_index(
        op.f("ix_password_resets_user_id"), "password_resets", ["user_id"], unique=False
    )
    op.create_table(
        "schedule_occurrences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("schedule_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("site_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reminder_pending", sa.Boolean(), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=True),
        sa.Column("filled_site_id", sa.Uuid(), nullable=True),
        sa.Column("filled_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["schedule_id"], ["schedules.id"], name=op.f("fk_schedule_occurrences_schedule_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedule_occurrences")),
        sa.UniqueConstraint(
            "schedule_id", "ends_at", "starts_at", "subject_id", name="uq_occurrence"
        ),
    )
    op.create_index(
        "ix_occurrences_reminder",
        "schedule_occurrences",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("reminder_pending"),
    )
    op.create_index(
        op.f("ix_schedule_occurrences_org_id_due_at_id"),
        "schedule_occurrences",
        ["org_id", "due_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_schedule_occurrences_site_ids"),
        "schedule_occurrences",
        ["site_ids"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_schedule_occurrences_subject_id_ends_at"),
        "schedule_occurrences",
        ["subject_id", "ends_at"],
        unique=False,
    )
    op.create_table(
        "site_departures",
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_site_departures_site_id")),
        sa.PrimaryKeyConstraint("record_id", "site_id", name=op.f("pk_site_departures")),
    )
    op.create_table(
        "document_versions",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("effective_on", sa.Date(), nullable=False),
        sa.Column("change_note", sa.String(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_document_versions_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_document_versions_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_document_versions_media_id")
        ),
        sa.PrimaryKeyConstraint("document_id", "version", name=op.f("pk_document_versions")),
    )
    op.create_index(
        op.f("ix_document_versions_media_id"), "document_versions", ["media_id"], unique=False
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "admin",
                "supervisor",
                "employee",
                "client",
                "vendor",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("site_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("employee_id", sa.Uuid(), nullable=True),
        sa.Column("issuer_id", sa.Uuid(), nullable=True),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_invites_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_invites_employee_id")
        ),
        sa.ForeignKeyConstraint(["issuer_id"], ["users.id"], name=op.f("fk_invites_issuer_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_invites_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invites_code_hash")),
        sa.UniqueConstraint("org_id", "email", name=op.f("uq_invites_org_id_email")),
    )
    op.create_table(
        "news_read_receipts",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["news_posts.id"], name=op.f("fk_news_read_receipts_post_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_news_read_receipts_user_id")
        ),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_news_read_receipts")),
    )
    op.create_table(
        "released_tags",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("tag_key", sa.String(), nullable=False),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=True),
        sa.Column("equipment_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(employee_id, equipment_id) = 1", name=op.f("ck_released_tags_one_owner")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_released_tags_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["equipment_id"], ["equipment.id"], name=op.f("fk_released_tags_equipment_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_released_tags_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "tag_key", "released_at", name=op.f("pk_released_tags")),
    )
    op.create_index(
        op.f("ix_released_tags_employee_id"), "released_tags", ["employee_id"], unique=False
    )
    op.create_index(
        op.f("ix_released_tags_equipment_id"), "released_tags", ["equipment_id"], unique=False
    )
    op.create_table(
        "service_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("equipment_id", sa.Uuid(), nullable=False),
        sa.Column("out_of_service", sa.Boolean(), nullable=False),
        sa.Column("reason", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["equipment_id"], ["equipment.id"], name=op.f("fk_service_changes_equipment_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_service_changes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_changes")),
    )
    op.create_index(
        op.f("ix_service_changes_equipment_id_at_id"),
        "service_changes",
        ["equipment_id", "at", "id"],
        unique=False,
    )
    op.create_table(
        "submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("template_version", sa.Integer(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("confidential", sa.Boolean(), nullable=False),
        sa.Column("client_signoff", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "approved",
                "rejected",
                "signedOff",
                name="submissionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_skewed", sa.Boolean(), nullable=False),
        sa.Column("score", sa.Float(), nullable=True),
        sa.Column("flag_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["companies.id"], name=op.f("fk_submissions_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_submissions_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_submissions_org_id")
        ),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_submissions_site_id")),
        sa.ForeignKeyConstraint(
            ["template_id", "template_version"],
            ["form_versions.template_id", "form_versions.version"],
            name=op.f("fk_submissions_template_id"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_submissions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
    )
    op.create_index(
        "ix_submissions_client",
        "submissions",
        ["client_id", "submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("client_id IS NOT NULL"),
    )
    op.create_index(
        "ix_submissions_company",
        "submissions",
        ["company_id", "submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("company_id IS NOT NULL"),
    )
    op.create_index(
        "ix_submissions_flagged",
        "submissions",
        ["org_id", "submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("flag_count > 0"),
    )
    op.create_index(
        op.f("ix_submissions_org_id_status_submitted_at_id"),
        "submissions",
        ["org_id", "status", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_submissions_org_id_submitted_at_id"),
        "submissions",
        ["org_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_submissions_resubmitted",
        "submissions",
        ["template_id", "site_id", "submitted_at"],
        unique=False,
        postgresql_where=sa.text("revision > 1"),
    )
    op.create_index(
        op.f("ix_submissions_site_id_submitted_at_id"),
        "submissions",
        ["site_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_submissions_template_id_submitted_at_id"),
        "submissions",
        ["template_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_submissions_unsigned",
        "submissions",
        ["client_id", "submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("client_signoff AND status = 'approved'"),
    )
    op.create_index(
        op.f("ix_submissions_user_id_submitted_at_id"),
        "submissions",
        ["user_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_table(
        "tags",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("tag_key", sa.String(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=True),
        sa.Column("equipment_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(employee_id, equipment_id) = 1", name=op.f("ck_tags_one_owner")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_tags_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["equipment_id"], ["equipment.id"], name=op.f("fk_tags_equipment_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_tags_org_id")),
        sa.PrimaryKeyConstraint("org_id", "tag_key", name=op.f("pk_tags")),
        sa.UniqueConstraint("employee_id", name=op.f("uq_tags_employee_id")),
        sa.UniqueConstraint("equipment_id", name=op.f("uq_tags_equipment_id")),
    )
    op.create_table(
        "training_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=True),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("course_name", sa.String(), nullable=False),
        sa.Column("course_key", sa.String(), nullable=False),
        sa.Column("completed_on", sa.Date(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("certificate_media_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_reminder_on", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(employee_id, company_id) = 1", name=op.f("ck_training_records_one_holder")
        ),
        sa.ForeignKeyConstraint(
            ["certificate_media_id"],
            ["media.id"],
            name=op.f("fk_training_records_certificate_media_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_training_records_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_training_records_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_training_records_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_training_records")),
    )
    op.create_index(
        op.f("ix_training_records_certificate_media_id"),
        "training_records",
        ["certificate_media_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_training_records_company_id_course_key_completed_on"),
        "training_records",
        ["company_id", "course_key", "completed_on"],
        unique=False,
    )
    op.create_index(
        op.f("ix_training_records_employee_id_course_key_completed_on"),
        "training_records",
        ["employee_id", "course_key", "completed_on"],
        unique=False,
    )
    op.create_index(
        "ix_training_records_holder",
        "training_records",
        [sa.literal_column("COALESCE(employee_id, company_id)"), "course_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_training_records_org_id_expires_on"),
        "training_records",
        ["org_id", "expires_on"],
        unique=False,
    )
    op.create_table(
        "acknowledgements",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("document_version", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id", "document_version"],
            ["document_versions.document_id", "document_versions.version"],
            name=op.f("fk_acknowledgements_document_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_acknowledgements_user_id")
        ),
        sa.PrimaryKeyConstraint(
            "document_id", "document_version", "user_id", name=op.f("pk_acknowledgements")
        ),
    )
    op.create_table(
        "actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("description", sa.LargeBinary(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("due_on", sa.Date(), nullable=False),
        sa.Column(
            "priority",
            sa.Enum("low", "medium", "high", name="actionpriority", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("open", "closed", name="actionstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=True),
        sa.Column("answer_path", sa.String(), nullable=True),
        sa.Column("answer_label", sa.String(), nullable=True),
        sa.Column("equipment_id", sa.Uuid(), nullable=True),
        sa.Column("overdue_notified", sa.Boolean(), nullable=False),
        sa.Column("closer_id", sa.Uuid(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closing_note", sa.LargeBinary(), nullable=True),
        sa.Column("closing_photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_actions_assignee_id")),
        sa.ForeignKeyConstraint(["closer_id"], ["users.id"], name=op.f("fk_actions_closer_id")),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"], name=op.f("fk_actions_creator_id")),
        sa.ForeignKeyConstraint(
            ["equipment_id"], ["equipment.id"], name=op.f("fk_actions_equipment_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_actions_org_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_actions_site_id")),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_actions_submission_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_actions")),
    )
    op.create_index(op.f("ix_actions_assignee_id"), "actions", ["assignee_id"], unique=False)
    op.create_index(
        op.f("ix_actions_closing_photo_ids"),
        "actions",
        ["closing_photo_ids"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_actions_creator_id"), "actions", ["creator_id"], unique=False)
    op.create_index(op.f("ix_actions_equipment_id"), "actions", ["equipment_id"], unique=False)
    op.create_index(
        op.f("ix_actions_org_id_closed_at_id"),
        "actions",
        ["org_id", "closed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_actions_org_id_due_on_id"), "actions", ["org_id", "due_on", "id"], unique=False
    )
    op.create_index(
        op.f("ix_actions_org_id_status_due_on_id"),
        "actions",
        ["org_id", "status", "due_on", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_actions_photo_ids"), "actions", ["photo_ids"], unique=False, postgresql_using="gin"
    )
    op.create_index(
        "ix_actions_reminder",
        "actions",
        ["due_on"],
        unique=False,
        postgresql_where=sa.text("status = 'open' AND NOT overdue_notified"),
    )
    op.create_index(op.f("ix_actions_site_id"), "actions", ["site_id"], unique=False)
    op.create_index(op.f("ix_actions_submission_id"), "actions", ["submission_id"], unique=False)
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("is_from_client", sa.Boolean(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id")),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_comments_submission_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(
        op.f("ix_comments_submission_id_created_at_id"),
        "comments",
        ["submission_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "inspections",
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("equipment_id", sa.Uuid(), nullable=False),
        sa.Column("inspected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["equipment_id"], ["equipment.id"], name=op.f("fk_inspections_equipment_id")
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_inspections_submission_id")
        ),
        sa.PrimaryKeyConstraint("submission_id", "equipment_id", name=op.f("pk_inspections")),
    )
    op.create_index(
        op.f("ix_inspections_equipment_id_inspected_at_submission_id"),
        "inspections",
        ["equipment_id", "inspected_at", "submission_id"],
        unique=False,
    )
    op.create_table(
        "submission_decisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "approved",
                "rejected",
                "signedOff",
                name="submissionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("user_name", sa.String(), nullable=False),
        sa.Column("reason", sa.LargeBinary(), nullable=True),
        sa.Column("signature_media_id", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["signature_media_id"],
            ["media.id"],
            name=op.f("fk_submission_decisions_signature_media_id"),
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"],
            ["submissions.id"],
            name=op.f("fk_submission_decisions_submission_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_submission_decisions_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submission_decisions")),
        sa.UniqueConstraint(
            "submission_id",
            "revision",
            "status",
            name=op.f("uq_submission_decisions_submission_id_revision_status"),
        ),
    )
    op.create_table(
        "submission_links",
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("path", sa.String(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "employee", "equipment", "company", name="linkentity", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("warnings", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_submission_links_submission_id")
        ),
        sa.PrimaryKeyConstraint(
            "submission_id", "revision", "path", name=op.f("pk_submission_links")
        ),
    )
    op.create_index(
        op.f("ix_submission_links_record_id"), "submission_links", ["record_id"], unique=False
    )
    op.create_table(
        "submission_media",
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_submission_media_media_id")
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_submission_media_submission_id")
        ),
        sa.PrimaryKeyConstraint(
            "media_id", "submission_id", "revision", name=op.f("pk_submission_media")
        ),
    )
    op.create_index(
        op.f("ix_submission_media_submission_id"),
        "submission_media",
        ["submission_id"],
        unique=False,
    )
    op.create_table(
        "submission_revisions",
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("answers", sa.LargeBinary(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["submission_id"],
            ["submissions.id"],
            name=op.f("fk_submission_revisions_submission_id"),
        ),
        sa.PrimaryKeyConstraint("submission_id", "revision", name=op.f("pk_submission_revisions")),
    )
    op.execute(
        "CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql"
        " AS $$ BEGIN RAISE EXCEPTION 'audit_entries is append-only'; END $$"
    )
    op.execute(
        "CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries"
        " EXECUTE FUNCTION refuse_audit_change()"
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION refuse_audit_change CASCADE")
    op.drop_table("submission_revisions")
    op.drop_index(op.f("ix_submission_media_submission_id"), table_name="submission_media")
    op.drop_table("submission_media")
    op.drop_index(op.f("ix_submission_links_record_id"), table_name="submission_links")
    op.drop_table("submission_links")
    op.drop_table("submission_decisions")
    op.drop_index(
        op.f("ix_inspections_equipment_id_inspected_at_submission_id"), table_name="inspections"
    )
    op.drop_table("inspections")
    op.drop_index(op.f("ix_comments_submission_id_created_at_id"), table_name="comments")
    op.drop_table("comments")
    op.drop_index(op.f("ix_actions_submission_id"), table_name="actions")
    op.drop_index(op.f("ix_actions_site_id"), table_name="actions")
    op.drop_index(
        "ix_actions_reminder",
        table_name="actions",
        postgresql_where=sa.text("status = 'open' AND NOT overdue_notified"),
    )
    op.drop_index(op.f("ix_actions_photo_ids"), table_name="actions", postgresql_using="gin")
    op.drop_index(op.f("ix_actions_org_id_status_due_on_id"), table_name="actions")
    op.drop_index(op.f("ix_actions_org_id_due_on_id"), table_name="actions")
    op.drop_index(op.f("ix_actions_org_id_closed_at_id"), table_name="actions")
    op.drop_index(op.f("ix_actions_equipment_id"), table_name="actions")
    op.drop_index(op.f("ix_actions_creator_id"), table_name="actions")
    op.drop_index(
        op.f("ix_actions_closing_photo_ids"), table_name="actions", postgresql_using="gin"
    )
    op.drop_index(op.f("ix_actions_assignee_id"), table_name="actions")
    op.drop_table("actions")
    op.drop_table("acknowledgements")
    op.drop_index(op.f("ix_training_records_org_id_expires_on"), table_name="training_records")
    op.drop_index("ix_training_records_holder", table_name="training_records")
    op.drop_index(
        op.f("ix_training_records_employee_id_course_key_completed_on"),
        table_name="training_records",
    )
    op.drop_index(
        op.f("ix_training_records_company_id_course_key_completed_on"),
        table_name="training_records",
    )
    op.drop_index(op.f("ix_training_records_certificate_media_id"), table_name="training_records")
    op.drop_table("training_records")
    op.drop_table("tags")
    op.drop_index(op.f("ix_submissions_user_id_submitted_at_id"), table_name="submissions")
    op.drop_index(
        "ix_submissions_unsigned",
        table_name="submissions",
        postgresql_where=sa.text("client_signoff AND status = 'approved'"),
    )
    op.drop_index(op.f("ix_submissions_template_id_submitted_at_id"), table_name="submissions")
    op.drop_index(op.f("ix_submissions_site_id_submitted_at_id"), table_name="submissions")
    op.drop_index(
        "ix_submissions_resubmitted",
        table_name="submissions",
        postgresql_where=sa.text("revision > 1"),
    )
    op.drop_index(op.f("ix_submissions_org_id_submitted_at_id"), table_name="submissions")
    op.drop_index(op.f("ix_submissions_org_id_status_submitted_at_id"), table_name="submissions")
    op.drop_index(
        "ix_submissions_flagged",
        table_name="submissions",
        postgresql_where=sa.text("flag_count > 0"),
    )
    op.drop_index(
        "ix_submissions_company",
        table_name="submissions",
        postgresql_where=sa.text("company_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_submissions_client",
        table_name="submissions",
        postgresql_where=sa.text("client_id IS NOT NULL"),
    )
    op.drop_table("submissions")
    op.drop_index(op.f("ix_service_changes_equipment_id_at_id"), table_name="service_changes")
    op.drop_table("service_changes")
    op.drop_index(op.f("ix_released_tags_equipment_id"), table_name="released_tags")
    op.drop_index(op.f("ix_released_tags_employee_id"), table_name="released_tags")
    op.drop_table("released_tags")
    op.drop_table("news_read_receipts")
    op.drop_table("invites")
    op.drop_index(op.f("ix_document_versions_media_id"), table_name="document_versions")
    op.drop_table("document_versions")
    op.drop_table("site_departures")
    op.drop_index(
        op.f("ix_schedule_occurrences_subject_id_ends_at"), table_name="schedule_occurrences"
    )
    op.drop_index(
        op.f("ix_schedule_occurrences_site_ids"),
        table_name="schedule_occurrences",
        postgresql_using="gin",
    )
    op.drop_index(
        op.f("ix_schedule_occurrences_org_id_due_at_id"), table_name="schedule_occurrences"
    )
    op.drop_index(
        "ix_occurrences_reminder",
        table_name="schedule_occurrences",
        postgresql_where=sa.text("reminder_pending"),
    )
    op.drop_table("schedule_occurrences")
    op.drop_index(op.f("ix_password_resets_user_id"), table_name="password_resets")
    op.drop_table("password_resets")
    op.drop_index(op.f("ix_news_posts_org_id_posted_at_id"), table_name="news_posts")
    op.drop_table("news_posts")
    op.drop_index("ix_media_unused", table_name="media", postgresql_where=sa.text("NOT attached"))
    op.drop_table("media")
    op.drop_table("form_versions")
    op.drop_index(op.f("ix_equipment_site_id"), table_name="equipment")
    op.drop_index(op.f("ix_equipment_org_id_name_id"), table_name="equipment")
    op.drop_table("equipment")
    op.drop_index(op.f("ix_employees_site_id"), table_name="employees")
    op.drop_index(op.f("ix_employees_org_id_name_id"), table_name="employees")
    op.drop_table("employees")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_audit_entries_org_id_resource_at_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_org_id_at_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_archives_status"), table_name="archives")
    op.drop_index(op.f("ix_archives_org_id_created_at_id"), table_name="archives")
    op.drop_table("archives")
    op.drop_index(op.f("ix_api_keys_org_id_created_at_id"), table_name="api_keys")
    op.drop_table("api_keys")
    op.drop_index(op.f("ix_users_org_id_role"), table_name="users")
    op.drop_index(op.f("ix_users_org_id_name_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_sites_org_id"), table_name="sites")
    op.drop_index(op.f("ix_sites_client_id"), table_name="sites")
    op.drop_table("sites")
    op.drop_index(op.f("ix_schedules_org_id"), table_name="schedules")
    op.drop_table("schedules")
    op.drop_index(op.f("ix_saved_reports_org_id_name_id"), table_name="saved_reports")
    op.drop_table("saved_reports")
    op.drop_table("required_courses")
    op.drop_index(op.f("ix_form_templates_org_id"), table_name="form_templates")
    op.drop_table("form_templates")
    op.drop_index(op.f("ix_documents_org_id_title_id"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_device_events_org_id_tag_key_at_id"), table_name="device_events")
    op.drop_index(op.f("ix_device_events_org_id_at_id"), table_name="device_events")
    op.drop_table("device_events")
    op.drop_index(op.f("ix_companies_org_id"), table_name="companies")
    op.drop_table("companies")
    op.drop_table("used_keys")
    op.drop_table("organisations")
    op.drop_index(
        "uq_notifications_deduplication",
        table_name="notifications",
        postgresql_where=sa.text("deduplication_key IS NOT NULL"),
    )
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(
        "ix_notifications_push",
        table_name="notifications",
        postgresql_where=sa.text("push_pending"),
    )
    op.drop_table("notifications")
