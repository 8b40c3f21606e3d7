CREATE TABLE "lost_versions" (
	"up_to" integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_lists" (
	"version" integer PRIMARY KEY NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	"list" json NOT NULL
);
