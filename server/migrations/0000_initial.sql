CREATE TYPE "public"."event_type" AS ENUM('status', 'booking', 'note', 'note_deleted', 'photo', 'location', 'facility', 'pause_reason', 'checklist_completed', 'checklist_reopened', 'checklist_changed', 'description_changed', 'station_changed', 'dependency_changed', 'duration_changed', 'preparation_started', 'due_date_changed', 'vehicle_changed');--> statement-breakpoint
CREATE TYPE "public"."station_kind" AS ENUM('workshop', 'detailing', 'other');--> statement-breakpoint
CREATE TYPE "public"."notice_kind" AS ENUM('bookable', 'ready');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('waiting', 'bookable', 'booked', 'ready', 'in_progress', 'paused', 'done', 'checked_out', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."pause_reason" AS ENUM('parts', 'approval', 'break', 'other');--> statement-breakpoint
CREATE TYPE "public"."mail_kind" AS ENUM('sign_in_code', 'invitation');--> statement-breakpoint
CREATE TYPE "public"."photo_tag" AS ENUM('front', 'rear', 'left', 'right', 'interior', 'damage', 'other');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('worker', 'coordinator');--> statement-breakpoint
CREATE TABLE "dealers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"rename_revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"insertion_index" bigint GENERATED ALWAYS AS IDENTITY (sequence name "events_insertion_index_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"vehicle_id" uuid NOT NULL,
	"work_order_id" uuid,
	"type" "event_type" NOT NULL,
	"from_value" text,
	"to_value" text,
	"author_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "facilities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dealer_id" uuid NOT NULL,
	"name" text NOT NULL,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "facilities_name_length" CHECK (char_length("facilities"."name") between 1 and 60)
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dealer_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"label" text NOT NULL,
	CONSTRAINT "locations_label_length" CHECK (char_length("locations"."label") between 1 and 60)
);
--> statement-breakpoint
CREATE TABLE "stations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dealer_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" "station_kind" NOT NULL,
	"idle_threshold_hours" integer DEFAULT 48 NOT NULL,
	"last_location_text" text,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "stations_name_length" CHECK (char_length("stations"."name") between 1 and 60),
	CONSTRAINT "stations_idle_threshold_positive" CHECK ("stations"."idle_threshold_hours" > 0)
);
--> statement-breakpoint
CREATE TABLE "idempotency_records" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"target" text NOT NULL,
	"result" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_records_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"work_order_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "notes_text_length" CHECK (char_length("notes"."text") <= 2000)
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"insertion_index" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notices_insertion_index_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"kind" "notice_kind" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_pushes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"notice_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "checklist_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"work_order_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"label" text NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"completed_by_id" uuid
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dealer_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"preparation_id" uuid NOT NULL,
	"station_id" uuid NOT NULL,
	"description" text NOT NULL,
	"sequence" integer NOT NULL,
	"depends_on_id" uuid,
	"status" "order_status" NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	"pause_reason" "pause_reason",
	"expected_minutes" integer,
	"booked_start" timestamp (3) with time zone,
	"booked_minutes" integer,
	"has_ready_notice" boolean DEFAULT false NOT NULL,
	"worked_seconds" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"started_at" timestamp (3) with time zone,
	"finished_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"changed_by_id" uuid,
	"revision" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "orders_vehicle_order_unique" UNIQUE("vehicle_id","id"),
	CONSTRAINT "orders_no_self_dependency" CHECK ("orders"."depends_on_id" <> "orders"."id"),
	CONSTRAINT "orders_booked_minutes_step" CHECK ("orders"."booked_minutes" between 15 and 480 and "orders"."booked_minutes" % 15 = 0),
	CONSTRAINT "orders_booking_complete" CHECK (("orders"."booked_start" is null) = ("orders"."booked_minutes" is null)),
	CONSTRAINT "orders_booked_has_start" CHECK ("orders"."status" not in ('booked', 'ready') or "orders"."booked_start" is not null),
	CONSTRAINT "orders_closed_has_time" CHECK (("orders"."status" in ('done', 'checked_out', 'cancelled')) = ("orders"."closed_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "pending_mail" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"kind" "mail_kind" NOT NULL,
	"invited_by_id" uuid,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pending_mail_accountId_kind_unique" UNIQUE("account_id","kind")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"work_order_id" uuid,
	"note_id" uuid,
	"tag" "photo_tag",
	"file_key" uuid NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"author_id" uuid NOT NULL,
	CONSTRAINT "photos_fileKey_unique" UNIQUE("file_key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"predecessor_hash" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"code_verified_at" timestamp (3) with time zone,
	"push_token" text,
	"push_platform" "push_platform",
	CONSTRAINT "sessions_pushToken_unique" UNIQUE("push_token"),
	CONSTRAINT "sessions_push_token_has_platform" CHECK (("sessions"."push_token" is null) = ("sessions"."push_platform" is null))
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text,
	"guess_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flow_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dealer_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "template_steps" (
	"template_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"station_id" uuid NOT NULL,
	"description" text NOT NULL,
	"expected_minutes" integer,
	"checklist" text[] NOT NULL,
	CONSTRAINT "template_steps_template_id_sequence_pk" PRIMARY KEY("template_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"station_id" uuid NOT NULL,
	CONSTRAINT "memberships_userId_stationId_unique" UNIQUE("user_id","station_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" uuid NOT NULL,
	"dealer_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"role" "role" NOT NULL,
	"notify_enabled" boolean DEFAULT true NOT NULL,
	"visibility_revision" bigint DEFAULT 0 NOT NULL,
	"first_signed_in_at" timestamp (3) with time zone,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "preparations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dealer_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dealer_id" uuid NOT NULL,
	"reg_no" text NOT NULL,
	"vin" text,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"facility_id" uuid NOT NULL,
	"location_text" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "vehicles_reg_no_unique" UNIQUE("dealer_id","reg_no"),
	CONSTRAINT "vehicles_reg_no_length" CHECK (char_length("vehicles"."reg_no") between 2 and 7),
	CONSTRAINT "vehicles_vin_format" CHECK ("vehicles"."vin" ~ '^[A-HJ-NPR-Z0-9]{17}$')
);
--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_work_order_id_orders_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facilities" ADD CONSTRAINT "facilities_dealer_id_dealers_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."dealers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_dealer_id_dealers_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."dealers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stations" ADD CONSTRAINT "stations_dealer_id_dealers_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."dealers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stations" ADD CONSTRAINT "stations_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_records" ADD CONSTRAINT "idempotency_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_work_order_id_orders_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_work_order_id_orders_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD CONSTRAINT "pending_pushes_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_work_order_id_orders_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_completed_by_id_users_id_fk" FOREIGN KEY ("completed_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_dealer_id_dealers_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."dealers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_preparation_id_preparations_id_fk" FOREIGN KEY ("preparation_id") REFERENCES "public"."preparations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_changed_by_id_users_id_fk" FOREIGN KEY ("changed_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_dependency_on_same_vehicle" FOREIGN KEY ("vehicle_id","depends_on_id") REFERENCES "public"."orders"("vehicle_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_mail" ADD CONSTRAINT "pending_mail_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_mail" ADD CONSTRAINT "pending_mail_invited_by_id_users_id_fk" FOREIGN KEY ("invited_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_work_order_id_orders_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flow_templates" ADD CONSTRAINT "flow_templates_dealer_id_dealers_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."dealers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "template_steps" ADD CONSTRAINT "template_steps_template_id_flow_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."flow_templates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "template_steps" ADD CONSTRAINT "template_steps_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_auth_id_accounts_id_fk" FOREIGN KEY ("auth_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_dealer_id_dealers_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."dealers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preparations" ADD CONSTRAINT "preparations_dealer_id_dealers_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."dealers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preparations" ADD CONSTRAINT "preparations_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_dealer_id_dealers_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."dealers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "events_vehicle_id_index" ON "events" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "events_work_order_id_index" ON "events" USING btree ("work_order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "facilities_name_unique" ON "facilities" USING btree ("dealer_id",lower("name")) WHERE "facilities"."archived_at" is null;--> statement-breakpoint
CREATE INDEX "locations_dealer_id_index" ON "locations" USING btree ("dealer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "locations_label_unique" ON "locations" USING btree ("facility_id",lower("label"));--> statement-breakpoint
CREATE INDEX "stations_dealer_id_index" ON "stations" USING btree ("dealer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "stations_name_unique" ON "stations" USING btree ("facility_id",lower("name")) WHERE "stations"."archived_at" is null;--> statement-breakpoint
CREATE INDEX "idempotency_records_created_at_index" ON "idempotency_records" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notes_work_order_id_index" ON "notes" USING btree ("work_order_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_insertion_index_index" ON "notices" USING btree ("user_id","insertion_index");--> statement-breakpoint
CREATE INDEX "notices_unread_index" ON "notices" USING btree ("user_id") WHERE not "notices"."read";--> statement-breakpoint
CREATE INDEX "checklist_items_work_order_id_index" ON "checklist_items" USING btree ("work_order_id");--> statement-breakpoint
CREATE INDEX "orders_dealer_id_revision_index" ON "orders" USING btree ("dealer_id","revision");--> statement-breakpoint
CREATE INDEX "orders_dealer_id_closed_at_index" ON "orders" USING btree ("dealer_id","closed_at");--> statement-breakpoint
CREATE INDEX "orders_preparation_id_index" ON "orders" USING btree ("preparation_id");--> statement-breakpoint
CREATE INDEX "orders_station_id_booked_start_index" ON "orders" USING btree ("station_id","booked_start");--> statement-breakpoint
CREATE INDEX "orders_booked_index" ON "orders" USING btree ("booked_start") WHERE "orders"."status" = 'booked';--> statement-breakpoint
CREATE INDEX "pending_mail_next_attempt_at_index" ON "pending_mail" USING btree ("next_attempt_at");--> statement-breakpoint
CREATE INDEX "photos_vehicle_id_index" ON "photos" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "photos_note_id_index" ON "photos" USING btree ("note_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "flow_templates_name_unique" ON "flow_templates" USING btree ("dealer_id",lower("name"));--> statement-breakpoint
CREATE INDEX "template_steps_station_id_index" ON "template_steps" USING btree ("station_id");--> statement-breakpoint
CREATE INDEX "memberships_station_id_index" ON "memberships" USING btree ("station_id");--> statement-breakpoint
CREATE INDEX "users_dealer_id_index" ON "users" USING btree ("dealer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_active_account_unique" ON "users" USING btree ("auth_id") WHERE "users"."removed_at" is null;--> statement-breakpoint
CREATE INDEX "preparations_vehicle_id_started_at_index" ON "preparations" USING btree ("vehicle_id","started_at");--> statement-breakpoint
CREATE INDEX "preparations_dealer_id_finished_at_index" ON "preparations" USING btree ("dealer_id","finished_at");--> statement-breakpoint
CREATE INDEX "preparations_recency_index" ON "preparations" USING btree ("dealer_id",coalesce("finished_at", "started_at"),"id");--> statement-breakpoint
CREATE UNIQUE INDEX "preparations_one_unfinished" ON "preparations" USING btree ("vehicle_id") WHERE "preparations"."finished_at" is null;--> statement-breakpoint
CREATE INDEX "vehicles_dealer_id_updated_at_index" ON "vehicles" USING btree ("dealer_id","updated_at");--> statement-breakpoint
CREATE INDEX "vehicles_search_index" ON "vehicles" USING gin ("reg_no" gin_trgm_ops,"vin" gin_trgm_ops) WITH (fastupdate=false);