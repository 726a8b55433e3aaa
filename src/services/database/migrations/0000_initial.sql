CREATE TABLE `engineFindings` (
	`id` text PRIMARY KEY NOT NULL,
	`reportId` text NOT NULL,
	`issue` text NOT NULL,
	`probability` real NOT NULL,
	`severity` text NOT NULL,
	FOREIGN KEY (`reportId`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `engineFindingsByReport` ON `engineFindings` (`reportId`,`issue`);--> statement-breakpoint
CREATE TABLE `inspections` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicleId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`completedAt` integer,
	`odometer` integer,
	`odoUnit` text NOT NULL,
	`skippedChecks` text NOT NULL,
	FOREIGN KEY (`vehicleId`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `inspectionsByVehicle` ON `inspections` (`vehicleId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`reportId` text NOT NULL,
	`kind` text NOT NULL,
	`localUri` text NOT NULL,
	`capturedAt` integer NOT NULL,
	`errorCode` text,
	`zone` text,
	`tirePosition` text,
	`innerSide` text,
	`guideFrame` text,
	`width` integer,
	`height` integer,
	`agingScore` real,
	`durationS` real,
	`clippingRatio` real,
	`rpm` real,
	`spectrogramUri` text,
	FOREIGN KEY (`reportId`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `mediaByReport` ON `media` (`reportId`,`kind`);--> statement-breakpoint
CREATE UNIQUE INDEX `mediaByUri` ON `media` (`localUri`);--> statement-breakpoint
CREATE TABLE `paintFindings` (
	`id` text PRIMARY KEY NOT NULL,
	`reportId` text NOT NULL,
	`mediaId` text NOT NULL,
	`kind` text NOT NULL,
	`box` text NOT NULL,
	`confidence` real NOT NULL,
	`depthClass` text,
	`agingScore` real,
	`origin` text NOT NULL,
	`dismissedAt` integer,
	FOREIGN KEY (`reportId`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`mediaId`) REFERENCES `media`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `paintFindingsByReport` ON `paintFindings` (`reportId`);--> statement-breakpoint
CREATE INDEX `paintFindingsByMedia` ON `paintFindings` (`mediaId`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicleId` text NOT NULL,
	`inspectionId` text,
	`type` text NOT NULL,
	`createdAt` integer NOT NULL,
	`odometer` integer,
	`odoUnit` text NOT NULL,
	`status` text NOT NULL,
	`modelVersion` text NOT NULL,
	`durationMs` integer NOT NULL,
	`note` text,
	`errorCode` text,
	FOREIGN KEY (`vehicleId`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`inspectionId`) REFERENCES `inspections`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `reportsByDate` ON `reports` (`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `reportsByVehicle` ON `reports` (`vehicleId`,`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `reportsByVehicleAndType` ON `reports` (`vehicleId`,`type`,`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `reportsByInspection` ON `reports` (`inspectionId`);--> statement-breakpoint
CREATE TABLE `tireMounts` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicleId` text NOT NULL,
	`tireId` text NOT NULL,
	`position` text,
	`changeKind` text NOT NULL,
	`mountedAt` integer NOT NULL,
	`odometer` integer NOT NULL,
	`odoUnit` text NOT NULL,
	FOREIGN KEY (`vehicleId`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `tireMountsByVehicle` ON `tireMounts` (`vehicleId`,`mountedAt`);--> statement-breakpoint
CREATE TABLE `tireReadings` (
	`id` text PRIMARY KEY NOT NULL,
	`reportId` text NOT NULL,
	`vehicleId` text NOT NULL,
	`measuredAt` integer NOT NULL,
	`mediaId` text,
	`position` text NOT NULL,
	`innerMm` real NOT NULL,
	`centerMm` real NOT NULL,
	`outerMm` real NOT NULL,
	`minMm` real NOT NULL,
	`uniformity` text NOT NULL,
	`measurementMethod` text NOT NULL,
	`lowerBoundMm` real,
	`upperBoundMm` real,
	FOREIGN KEY (`reportId`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`vehicleId`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`mediaId`) REFERENCES `media`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tireReadingsByReport` ON `tireReadings` (`reportId`,`position`);--> statement-breakpoint
CREATE INDEX `tireReadingsByPosition` ON `tireReadings` (`vehicleId`,`position`,`measuredAt`);--> statement-breakpoint
CREATE INDEX `tireReadingsByMedia` ON `tireReadings` (`mediaId`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`nickname` text NOT NULL,
	`make` text,
	`model` text,
	`year` integer,
	`vin` text,
	`engine` text,
	`powertrain` text,
	`odometer` integer,
	`odoUnit` text NOT NULL,
	`purpose` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL
);
