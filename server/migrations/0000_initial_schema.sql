CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('solo', 'starter', 'growth', 'professional');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('admin', 'driver');--> statement-breakpoint
CREATE TYPE "public"."code_purpose" AS ENUM('sign_in', 'delete_account');--> statement-breakpoint
CREATE TYPE "public"."document_type" AS ENUM('rate_con', 'bol', 'pod', 'invoice', 'receipt');--> statement-breakpoint
CREATE TYPE "public"."receipt_kind" AS ENUM('lumper', 'scale', 'toll');--> statement-breakpoint
CREATE TYPE "public"."event_source" AS ENUM('gps', 'manual', 'system');--> statement-breakpoint
CREATE TYPE "public"."load_status" AS ENUM('new', 'dispatched', 'in_transit', 'delivered', 'paid', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."short_pay_reason" AS ENUM('factoring_fee', 'quick_pay_fee', 'deduction');--> statement-breakpoint
CREATE TYPE "public"."sub_status" AS ENUM('none', 'en_route', 'at_pickup', 'loaded', 'at_delivery', 'delivered');--> statement-breakpoint
CREATE TYPE "public"."location_precision" AS ENUM('precise', 'approximate', 'unknown');--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"mc_number" text,
	"dot_number" text,
	"address" text NOT NULL,
	"billing_email" text NOT NULL,
	"time_zone" text NOT NULL,
	"plan" "plan" DEFAULT 'solo' NOT NULL,
	"invoice_prefix" text DEFAULT '' NOT NULL,
	"next_invoice_no" integer DEFAULT 1001 NOT NULL,
	"payment_terms_days" integer DEFAULT 30 NOT NULL,
	"detention_free_minutes" integer DEFAULT 120 NOT NULL,
	"detention_hourly_rate_cents" integer,
	"factoring" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "companies_next_invoice_no_positive" CHECK ("companies"."next_invoice_no" > 0),
	CONSTRAINT "companies_payment_terms_not_negative" CHECK ("companies"."payment_terms_days" >= 0)
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"code" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"role" "role" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_by" uuid,
	CONSTRAINT "invites_code_length" CHECK (length("invites"."code") = 8)
);
--> statement-breakpoint
CREATE TABLE "pending_media_deletions" (
	"company_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "upgrade_requests" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"plan" "plan" NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"role" "role" NOT NULL,
	"has_driver_role" boolean NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"phone" text,
	"truck_number" text,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "users_company_member_unique" UNIQUE("company_id","id"),
	CONSTRAINT "users_driver_has_driver_role" CHECK ("users"."role" = 'admin' or "users"."has_driver_role")
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"email" text NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_time_codes_email_purpose_pk" PRIMARY KEY("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"load_id" uuid NOT NULL,
	"type" "document_type" NOT NULL,
	"mime" text NOT NULL,
	"storage_key" text NOT NULL,
	"uploaded" boolean DEFAULT false NOT NULL,
	"page_count" smallint DEFAULT 1 NOT NULL,
	"page_number" smallint DEFAULT 1 NOT NULL,
	"receipt_kind" "receipt_kind",
	"amount_cents" integer,
	"invoice_id" uuid,
	"created_by" uuid,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "documents_receipt_has_amount" CHECK (("documents"."type" = 'receipt') = ("documents"."receipt_kind" is not null and "documents"."amount_cents" is not null))
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"request_hash" text NOT NULL,
	"response_body" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_request_hash_pk" PRIMARY KEY("user_id","request_hash")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"load_id" uuid NOT NULL,
	"number" text NOT NULL,
	"issued_at" date NOT NULL,
	"due_at" date NOT NULL,
	"line_items" jsonb NOT NULL,
	"total_cents" bigint NOT NULL,
	"snapshot" jsonb NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"voided_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invoices_company_number_unique" UNIQUE("company_id","number"),
	CONSTRAINT "invoices_total_positive" CHECK ("invoices"."total_cents" > 0),
	CONSTRAINT "invoices_due_not_before_issue" CHECK ("invoices"."due_at" >= "invoices"."issued_at")
);
--> statement-breakpoint
CREATE TABLE "load_assignments" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "load_assignments_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"load_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"assigned_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "loads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"status" "load_status" DEFAULT 'new' NOT NULL,
	"sub_status" "sub_status" DEFAULT 'none' NOT NULL,
	"driver_id" uuid,
	"broker_name" text NOT NULL,
	"broker_email" text,
	"reference_numbers" text[] NOT NULL,
	"searchable_text" text DEFAULT '' NOT NULL,
	"rate_cents" integer NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"paid_amount_cents" bigint,
	"short_pay_reason" "short_pay_reason",
	"detention_free_minutes" integer,
	"detention_hourly_rate_cents" integer,
	"tracking_token" text,
	"last_position" jsonb,
	"geofence_state" jsonb DEFAULT '{"previousPosition":null,"dwellStartedAt":null,"unconfirmedExitAt":null}'::jsonb NOT NULL,
	"is_location_off" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "loads_tracking_token_unique" UNIQUE("tracking_token"),
	CONSTRAINT "loads_rate_range" CHECK ("loads"."rate_cents" between 1 and 100000000),
	CONSTRAINT "loads_active_has_driver" CHECK ("loads"."status" not in ('dispatched', 'in_transit') or "loads"."driver_id" is not null),
	CONSTRAINT "loads_delivered_has_time" CHECK (("loads"."status" in ('delivered', 'paid')) = ("loads"."delivered_at" is not null)),
	CONSTRAINT "loads_paid_has_time" CHECK (("loads"."status" = 'paid') = ("loads"."paid_at" is not null)),
	CONSTRAINT "loads_paid_has_amount" CHECK (("loads"."status" = 'paid') = ("loads"."paid_amount_cents" is not null))
);
--> statement-breakpoint
CREATE TABLE "status_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "status_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"load_id" uuid NOT NULL,
	"from_status" text NOT NULL,
	"to_status" text NOT NULL,
	"source" "event_source" NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox_emails" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "outbox_emails_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"recipient" text NOT NULL,
	"subject" text NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "positions" (
	"load_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"speed_mps" double precision,
	"heading" double precision,
	"accuracy_meters" double precision,
	CONSTRAINT "positions_load_id_driver_id_recorded_at_pk" PRIMARY KEY("load_id","driver_id","recorded_at"),
	CONSTRAINT "positions_coordinate_range" CHECK (abs("positions"."lat") <= 90 and abs("positions"."lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "facilities" (
	"company_id" uuid NOT NULL,
	"address_key" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "facilities_company_id_address_key_pk" PRIMARY KEY("company_id","address_key")
);
--> statement-breakpoint
CREATE TABLE "stops" (
	"load_id" uuid NOT NULL,
	"sequence_number" smallint NOT NULL,
	"address" text NOT NULL,
	"facility_name" text,
	"city_state" text,
	"lat" double precision,
	"lng" double precision,
	"location_precision" "location_precision" NOT NULL,
	"is_facility_copy" boolean DEFAULT false NOT NULL,
	"replaced_location" jsonb,
	"time_zone" text NOT NULL,
	"time_zone_abbreviation" text NOT NULL,
	"utc_offset_minutes" smallint NOT NULL,
	"local_date" date,
	"local_start_time" text,
	"local_end_time" text,
	"window_start" timestamp (3) with time zone,
	"window_end" timestamp (3) with time zone,
	"arrived_at" timestamp (3) with time zone,
	"arrival_source" "event_source",
	"departed_at" timestamp (3) with time zone,
	"departure_source" "event_source",
	"last_inside_at" timestamp (3) with time zone,
	CONSTRAINT "stops_load_id_sequence_number_pk" PRIMARY KEY("load_id","sequence_number"),
	CONSTRAINT "stops_coordinate_range" CHECK (abs("stops"."lat") <= 90 and abs("stops"."lng") <= 180),
	CONSTRAINT "stops_located_has_coordinates" CHECK (("stops"."location_precision" = 'unknown') = ("stops"."lat" is null or "stops"."lng" is null))
);
--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upgrade_requests" ADD CONSTRAINT "upgrade_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_load_id_loads_id_fk" FOREIGN KEY ("load_id") REFERENCES "public"."loads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_load_id_loads_id_fk" FOREIGN KEY ("load_id") REFERENCES "public"."loads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "load_assignments" ADD CONSTRAINT "load_assignments_load_id_loads_id_fk" FOREIGN KEY ("load_id") REFERENCES "public"."loads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "load_assignments" ADD CONSTRAINT "load_assignments_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loads" ADD CONSTRAINT "loads_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loads" ADD CONSTRAINT "loads_driver_in_company_fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_load_id_loads_id_fk" FOREIGN KEY ("load_id") REFERENCES "public"."loads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "positions" ADD CONSTRAINT "positions_load_id_loads_id_fk" FOREIGN KEY ("load_id") REFERENCES "public"."loads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "positions" ADD CONSTRAINT "positions_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facilities" ADD CONSTRAINT "facilities_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_load_id_loads_id_fk" FOREIGN KEY ("load_id") REFERENCES "public"."loads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invites_company_index" ON "invites" USING btree ("company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_active_email_unique" ON "users" USING btree ("email") WHERE "users"."active";--> statement-breakpoint
CREATE INDEX "sessions_email_index" ON "sessions" USING btree ("email");--> statement-breakpoint
CREATE INDEX "documents_load_index" ON "documents" USING btree ("load_id");--> statement-breakpoint
CREATE INDEX "documents_invoice_index" ON "documents" USING btree ("invoice_id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_current_per_load_unique" ON "invoices" USING btree ("load_id") WHERE "invoices"."voided_at" is null;--> statement-breakpoint
CREATE INDEX "invoices_load_index" ON "invoices" USING btree ("load_id");--> statement-breakpoint
CREATE INDEX "load_assignments_load_index" ON "load_assignments" USING btree ("load_id","driver_id");--> statement-breakpoint
CREATE INDEX "loads_board_index" ON "loads" USING btree ("company_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "loads_created_at_index" ON "loads" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "loads_driver_index" ON "loads" USING btree ("driver_id","status");--> statement-breakpoint
CREATE INDEX "loads_delivered_at_index" ON "loads" USING btree ("company_id","delivered_at");--> statement-breakpoint
CREATE INDEX "loads_paid_at_index" ON "loads" USING btree ("company_id","paid_at");--> statement-breakpoint
CREATE INDEX "loads_search_index" ON "loads" USING gin ("searchable_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "status_events_load_index" ON "status_events" USING btree ("load_id","id");--> statement-breakpoint
CREATE INDEX "positions_driver_index" ON "positions" USING btree ("driver_id");