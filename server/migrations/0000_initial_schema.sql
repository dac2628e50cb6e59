CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"display_name" text,
	"vip_expires_at" bigint,
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "apple_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"recipient_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"remaining_attempt_count" smallint NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token" text,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "pending_revocations" (
	"refresh_token" text PRIMARY KEY NOT NULL,
	"next_attempt_at" bigint NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"expires_at" bigint,
	"is_replaced" boolean DEFAULT false NOT NULL,
	"checked_at" bigint NOT NULL,
	"next_check_at" bigint,
	CONSTRAINT "subscriptions_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "bundled_content" (
	"digest" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "content_packs" (
	"id" text PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"digest" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exam_items" (
	"id" text PRIMARY KEY NOT NULL,
	"level" text NOT NULL,
	"type" text NOT NULL,
	"word_id" text,
	"prompt" text NOT NULL,
	"answer" text NOT NULL,
	"distractors" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "forests" (
	"id" text PRIMARY KEY NOT NULL,
	"required_levels" text[] NOT NULL,
	"groups" jsonb NOT NULL,
	"word_count" integer NOT NULL,
	"size_bytes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "homographs" (
	"word_id" text PRIMARY KEY NOT NULL,
	"readings" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kana_items" (
	"id" text PRIMARY KEY NOT NULL,
	"sort_order" integer NOT NULL,
	"kana" text NOT NULL,
	"romaji" text NOT NULL,
	"script" text NOT NULL,
	"kind" text NOT NULL,
	"group" text NOT NULL,
	"example" jsonb,
	"strokes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kanji" (
	"character" text PRIMARY KEY NOT NULL,
	"level" text NOT NULL,
	"school_grade" integer,
	"on_readings" text[] NOT NULL,
	"kun_readings" text[] NOT NULL,
	"korean_readings" text[] NOT NULL,
	"vietnamese_readings" text[] NOT NULL,
	"pinyin_readings" text[] NOT NULL,
	"stroke_count" integer NOT NULL,
	"stroke_paths" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kanji_meanings" (
	"character" text PRIMARY KEY NOT NULL,
	"meanings" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recordings" (
	"item_id" text PRIMARY KEY NOT NULL,
	"kana" text NOT NULL,
	"file_name" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"priority" integer NOT NULL,
	"credit" text NOT NULL,
	"license" text NOT NULL,
	"url" text
);
--> statement-breakpoint
CREATE TABLE "words" (
	"id" text PRIMARY KEY NOT NULL,
	"level" text NOT NULL,
	"forest_id" text NOT NULL,
	"rank" integer NOT NULL,
	"kanji" text,
	"kana" text NOT NULL,
	"alternate_spellings" text[] NOT NULL,
	"alternate_readings" text[] NOT NULL,
	"synonyms" text[] NOT NULL,
	"parts_of_speech" text[] NOT NULL,
	"tags" text[] NOT NULL,
	"meanings" jsonb NOT NULL,
	"example_ja" text NOT NULL,
	"cloze_distractors" text[] NOT NULL,
	"shuffle_phrase_range" jsonb,
	"example_translations" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "daily_totals" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"local_date" date NOT NULL,
	"answer_count" integer NOT NULL,
	"correct_count" integer NOT NULL,
	CONSTRAINT "daily_totals_user_id_local_date_pk" PRIMARY KEY("user_id","local_date")
);
--> statement-breakpoint
CREATE TABLE "diagnoses" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" uuid NOT NULL,
	"level" text NOT NULL,
	"known_word_ids" text[] NOT NULL,
	"unknown_word_ids" text[] NOT NULL,
	"updated_at" bigint NOT NULL,
	CONSTRAINT "diagnoses_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "forest_memberships" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"forest_id" text NOT NULL,
	"word_id" text NOT NULL,
	"sort_key" bigint NOT NULL,
	"is_removed" boolean NOT NULL,
	"updated_at" bigint NOT NULL,
	CONSTRAINT "forest_memberships_user_id_forest_id_word_id_pk" PRIMARY KEY("user_id","forest_id","word_id")
);
--> statement-breakpoint
CREATE TABLE "game_scores" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"game_id" text NOT NULL,
	"best_score" smallint NOT NULL,
	CONSTRAINT "game_scores_user_id_game_id_pk" PRIMARY KEY("user_id","game_id")
);
--> statement-breakpoint
CREATE TABLE "mock_tests" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" uuid NOT NULL,
	"level" text NOT NULL,
	"score" smallint NOT NULL,
	"max" smallint NOT NULL,
	"duration_sec" integer NOT NULL,
	"at" bigint NOT NULL,
	CONSTRAINT "mock_tests_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"target_level" text NOT NULL,
	"exam_date" date,
	"goal_type" text NOT NULL,
	"goal_score" smallint,
	"new_per_day" smallint NOT NULL,
	"start_date" date NOT NULL,
	"review_buffer_days" smallint NOT NULL,
	"updated_at" bigint NOT NULL,
	CONSTRAINT "plans_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "review_events" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" uuid NOT NULL,
	"at" bigint NOT NULL,
	"local_date" date NOT NULL,
	"batch_index" smallint NOT NULL,
	"correct" boolean NOT NULL,
	"word_id" text NOT NULL,
	"mode" text NOT NULL,
	CONSTRAINT "review_events_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "reward_claims" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"kind" text NOT NULL,
	"local_date" date NOT NULL,
	"fruit" smallint NOT NULL,
	"shards" smallint NOT NULL,
	"at" bigint NOT NULL,
	CONSTRAINT "reward_claims_user_id_kind_local_date_pk" PRIMARY KEY("user_id","kind","local_date")
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"ui_locale" text NOT NULL,
	"study_path" text,
	"autoplay_on" boolean NOT NULL,
	"typed_readings_on" boolean NOT NULL,
	"reminders_on" boolean NOT NULL,
	"reminder_time" text,
	"has_seen_reminder_offer" boolean NOT NULL,
	"companion_id" text NOT NULL,
	"tree_species" text NOT NULL,
	"updated_at" bigint NOT NULL,
	CONSTRAINT "settings_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"word_id" text NOT NULL,
	"at" bigint NOT NULL,
	CONSTRAINT "verifications_user_id_word_id_pk" PRIMARY KEY("user_id","word_id")
);
--> statement-breakpoint
CREATE TABLE "word_progress" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"word_id" text NOT NULL,
	"stage" smallint NOT NULL,
	"due_at" bigint NOT NULL,
	"correct_count" integer NOT NULL,
	"wrong_count" integer NOT NULL,
	"last_wrong_at" bigint,
	"introduced_on" date NOT NULL,
	"was_known" boolean NOT NULL,
	"updated_at" bigint NOT NULL,
	CONSTRAINT "word_progress_user_id_word_id_pk" PRIMARY KEY("user_id","word_id")
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_totals" ADD CONSTRAINT "daily_totals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diagnoses" ADD CONSTRAINT "diagnoses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forest_memberships" ADD CONSTRAINT "forest_memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_scores" ADD CONSTRAINT "game_scores_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_tests" ADD CONSTRAINT "mock_tests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_events" ADD CONSTRAINT "review_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_claims" ADD CONSTRAINT "reward_claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settings" ADD CONSTRAINT "settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verifications" ADD CONSTRAINT "verifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "word_progress" ADD CONSTRAINT "word_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_next_check_at_index" ON "subscriptions" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "recordings_file_name_index" ON "recordings" USING btree ("file_name");--> statement-breakpoint
CREATE INDEX "words_order_index" ON "words" USING btree ("forest_id","level","rank","id");--> statement-breakpoint
CREATE INDEX "daily_totals_user_id_revision_index" ON "daily_totals" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "forest_memberships_user_id_revision_index" ON "forest_memberships" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "mock_tests_user_id_revision_index" ON "mock_tests" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "reward_claims_user_id_revision_index" ON "reward_claims" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "verifications_user_id_revision_index" ON "verifications" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "word_progress_user_id_revision_index" ON "word_progress" USING btree ("user_id","revision");