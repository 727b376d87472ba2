CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `record_versions` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`status` text NOT NULL,
	`rejection_reason` text,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `record_versions_status` ON `record_versions` (`status`);--> statement-breakpoint
CREATE TABLE `favourites` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `own_recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`name` text NOT NULL,
	`servings` integer NOT NULL,
	`prep_minutes` integer NOT NULL,
	`cuisine` text NOT NULL,
	`diet_tags` text NOT NULL,
	`meal_slots` text NOT NULL,
	`ingredients` text NOT NULL,
	`steps` text NOT NULL,
	`kcal` real NOT NULL,
	`protein` real NOT NULL,
	`carbs` real NOT NULL,
	`fat` real NOT NULL,
	`image_url` text
);
--> statement-breakpoint
CREATE TABLE `pantry_items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`qty` real,
	`unit` text,
	`aisle` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `plan_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`slot` text NOT NULL,
	`recipe_id` text,
	`recipe_snapshot` text,
	`servings` integer NOT NULL,
	`status` text NOT NULL,
	`note` text NOT NULL,
	`substitutions` text NOT NULL,
	`deductions` text NOT NULL,
	`source_entry_id` text
);
--> statement-breakpoint
CREATE INDEX `plan_entries_date` ON `plan_entries` (`date`);--> statement-breakpoint
CREATE INDEX `plan_entries_source` ON `plan_entries` (`source_entry_id`);--> statement-breakpoint
CREATE TABLE `shopping_items` (
	`id` text PRIMARY KEY NOT NULL,
	`week_start` text NOT NULL,
	`name` text NOT NULL,
	`qty` real NOT NULL,
	`unit` text NOT NULL,
	`aisle` text NOT NULL,
	`source` text NOT NULL,
	`checked` integer NOT NULL,
	`checked_qty` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `shopping_items_week_start` ON `shopping_items` (`week_start`);--> statement-breakpoint
CREATE TABLE `check_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`sleep_hours` real,
	`water_glasses` integer,
	`mood` integer,
	`energy` integer,
	`soreness` integer
);
--> statement-breakpoint
CREATE TABLE `device_registrations` (
	`id` text PRIMARY KEY NOT NULL,
	`device_id` text NOT NULL,
	`permission` text NOT NULL,
	`asked_at` integer
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`units` text NOT NULL,
	`week_start` integer NOT NULL,
	`diet_tags` text NOT NULL,
	`gym_access` integer NOT NULL,
	`day_start_hour` integer NOT NULL,
	`default_servings` integer NOT NULL,
	`rest_duration_sec` integer NOT NULL,
	`effort_type` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`time` text NOT NULL,
	`days` text NOT NULL,
	`enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `enrollments` (
	`id` text PRIMARY KEY NOT NULL,
	`program_id` text NOT NULL,
	`program_snapshot` text NOT NULL,
	`start_date` text NOT NULL,
	`status` text NOT NULL,
	`current_week` integer NOT NULL,
	`current_day` integer NOT NULL,
	`training_weekdays` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `schedule_overrides` (
	`id` text PRIMARY KEY NOT NULL,
	`enrollment_id` text NOT NULL,
	`date` text NOT NULL,
	`target_date` text
);
--> statement-breakpoint
CREATE INDEX `schedule_overrides_enrollment` ON `schedule_overrides` (`enrollment_id`,`date`);--> statement-breakpoint
CREATE TABLE `set_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`exercise` text NOT NULL,
	`order` integer NOT NULL,
	`weight_kg` real,
	`reps` integer,
	`distance_m` real,
	`duration_sec` integer,
	`effort_type` text,
	`effort_value` real,
	`is_warmup` integer NOT NULL,
	`completed_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `set_entries_session` ON `set_entries` (`session_id`,`exercise`);--> statement-breakpoint
CREATE INDEX `set_entries_exercise` ON `set_entries` (`exercise`,`completed_at`);--> statement-breakpoint
CREATE TABLE `workout_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`enrollment_id` text,
	`program_day_ref` text,
	`variant` text NOT NULL,
	`status` text NOT NULL,
	`planned_exercises` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `workout_sessions_status` ON `workout_sessions` (`status`,`date`,`started_at`);--> statement-breakpoint
CREATE INDEX `workout_sessions_enrollment` ON `workout_sessions` (`enrollment_id`);