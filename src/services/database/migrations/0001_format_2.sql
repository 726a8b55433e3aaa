CREATE TABLE `checklistAnswers` (
	`id` text PRIMARY KEY NOT NULL,
	`inspectionId` text NOT NULL,
	`vehicleId` text NOT NULL,
	`item` text NOT NULL,
	`outcome` text NOT NULL,
	`note` text,
	`photo` text,
	`answeredAt` integer NOT NULL,
	`sequence` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`inspectionId`) REFERENCES `inspections`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`vehicleId`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `defectNotes` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicleId` text NOT NULL,
	`subject` text NOT NULL,
	`repairQuote` real,
	`sellerAnswer` text,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`vehicleId`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `defectResolutions` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicleId` text NOT NULL,
	`subject` text NOT NULL,
	`outcome` text NOT NULL,
	`resolvedAt` integer NOT NULL,
	`sequence` integer NOT NULL,
	`note` text,
	`undoneAt` integer,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`vehicleId`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tireChanges` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicleId` text NOT NULL,
	`action` text NOT NULL,
	`changedAt` integer NOT NULL,
	`sequence` integer NOT NULL,
	`odometer` integer NOT NULL,
	`odoUnit` text NOT NULL,
	`deletedAt` integer,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`vehicleId`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tireSets` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicleId` text NOT NULL,
	`name` text,
	`season` text,
	`size` text,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`vehicleId`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tires` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicleId` text NOT NULL,
	`manufactureYear` integer NOT NULL,
	`manufactureWeek` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`vehicleId`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
-- Format 1 stored where each tire went. The action that moved it follows from where it came from.
WITH moves AS (
	SELECT mount.*, coalesce(
		(SELECT earlier.position FROM tireMounts AS earlier
			WHERE earlier.vehicleId = mount.vehicleId AND earlier.tireId = mount.tireId
				AND earlier.mountedAt < mount.mountedAt AND earlier.position IS NOT NULL
			ORDER BY earlier.mountedAt DESC LIMIT 1),
		replace(mount.tireId, 'original-', '')
	) AS previousPosition
	FROM tireMounts AS mount
)
INSERT INTO tireChanges (id, vehicleId, action, changedAt, sequence, odometer, odoUnit, updatedAt)
SELECT min(id), vehicleId,
	CASE changeKind
		WHEN 'rotation' THEN json_object('kind', 'rotation', 'pattern',
			CASE max(iif(previousPosition = 'FL', position, '')) || max(iif(previousPosition = 'RL', position, ''))
				WHEN 'RLFL' THEN 'frontToRear'
				WHEN 'RLFR' THEN 'forwardCross'
				WHEN 'RRFL' THEN 'rearwardCross'
				ELSE 'cross'
			END)
		WHEN 'replacement' THEN json_object('kind', 'replacement', 'positions', json_group_array(position))
		ELSE json_object('kind', 'swap', 'setId', vehicleId || iif(
			(SELECT count(DISTINCT swap.mountedAt) % 2 FROM tireMounts AS swap
				WHERE swap.vehicleId = moves.vehicleId AND swap.changeKind = 'swap' AND swap.mountedAt <= moves.mountedAt),
			'-second', '-original'))
	END,
	mountedAt, mountedAt, odometer, odoUnit, mountedAt
FROM moves GROUP BY vehicleId, mountedAt;
--> statement-breakpoint
DROP TABLE `tireMounts`;
--> statement-breakpoint
CREATE TABLE `__new_vehicles` (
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
	`odometerAt` integer,
	`odometerSequence` integer,
	`purpose` text NOT NULL,
	`coverPhoto` text,
	`askingPrice` real,
	`currency` text,
	`archivedAt` integer,
	`archiveReason` text,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_vehicles` (id, nickname, make, model, year, vin, engine, powertrain, odometer, odoUnit, purpose, createdAt, updatedAt, odometerAt, odometerSequence)
SELECT id, nickname, make, model, year, vin, engine, powertrain, odometer, odoUnit, purpose, createdAt, updatedAt,
	iif(odometer IS NULL, NULL, updatedAt),
	iif(odometer IS NULL, NULL, updatedAt)
FROM vehicles AS old ORDER BY old.rowid;
--> statement-breakpoint
DROP TABLE `vehicles`;
--> statement-breakpoint
ALTER TABLE `__new_vehicles` RENAME TO `vehicles`;
--> statement-breakpoint
CREATE TABLE `__new_inspections` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicleId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`sequence` integer NOT NULL,
	`completedAt` integer,
	`odometer` integer,
	`odoUnit` text NOT NULL,
	`skippedChecks` text NOT NULL,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`vehicleId`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
INSERT INTO `__new_inspections` (id, vehicleId, createdAt, completedAt, odometer, odoUnit, skippedChecks, sequence, updatedAt)
SELECT id, vehicleId, createdAt, completedAt, odometer, odoUnit, skippedChecks,
	createdAt,
	coalesce(completedAt, createdAt)
FROM inspections AS old ORDER BY old.rowid;
--> statement-breakpoint
DROP TABLE `inspections`;
--> statement-breakpoint
ALTER TABLE `__new_inspections` RENAME TO `inspections`;
--> statement-breakpoint
CREATE TABLE `__new_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicleId` text NOT NULL,
	`inspectionId` text,
	`type` text NOT NULL,
	`createdAt` integer NOT NULL,
	`sequence` integer NOT NULL,
	`odometer` integer,
	`odoUnit` text NOT NULL,
	`status` text NOT NULL,
	`modelVersion` text NOT NULL,
	`durationMs` integer NOT NULL,
	`note` text,
	`errorCode` text,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`vehicleId`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`inspectionId`) REFERENCES `inspections`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
INSERT INTO `__new_reports` (id, vehicleId, inspectionId, type, createdAt, odometer, odoUnit, status, modelVersion, durationMs, note, errorCode, sequence, updatedAt)
SELECT id, vehicleId, inspectionId, type, createdAt, odometer, odoUnit, status, modelVersion, durationMs, note, errorCode,
	createdAt,
	createdAt
FROM reports AS old ORDER BY old.rowid;
--> statement-breakpoint
DROP TABLE `reports`;
--> statement-breakpoint
ALTER TABLE `__new_reports` RENAME TO `reports`;
--> statement-breakpoint
CREATE TABLE `__new_media` (
	`id` text PRIMARY KEY NOT NULL,
	`reportId` text NOT NULL,
	`vehicleId` text NOT NULL,
	`kind` text NOT NULL,
	`localUri` text NOT NULL,
	`contentHash` text,
	`capturedAt` integer NOT NULL,
	`sequence` integer NOT NULL,
	`errorCode` text,
	`qualityIssue` text,
	`zone` text,
	`panel` text,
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
	`soundProfile` text,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`reportId`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`vehicleId`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
INSERT INTO `__new_media` (id, reportId, kind, localUri, capturedAt, errorCode, zone, tirePosition, innerSide, guideFrame, width, height, agingScore, durationS, clippingRatio, rpm, spectrogramUri, vehicleId, sequence, updatedAt)
SELECT id, reportId, kind, localUri, capturedAt, errorCode, zone, tirePosition, innerSide, guideFrame, width, height, agingScore, durationS, clippingRatio, rpm, spectrogramUri,
	(SELECT vehicleId FROM reports WHERE reports.id = old.reportId),
	capturedAt,
	capturedAt
FROM media AS old ORDER BY old.rowid;
--> statement-breakpoint
DROP TABLE `media`;
--> statement-breakpoint
ALTER TABLE `__new_media` RENAME TO `media`;
--> statement-breakpoint
CREATE TABLE `__new_paintFindings` (
	`id` text PRIMARY KEY NOT NULL,
	`reportId` text NOT NULL,
	`vehicleId` text NOT NULL,
	`mediaId` text NOT NULL,
	`zone` text NOT NULL,
	`panel` text,
	`sequence` integer NOT NULL,
	`kind` text NOT NULL,
	`box` text NOT NULL,
	`confidence` real NOT NULL,
	`depthClass` text,
	`agingScore` real,
	`origin` text NOT NULL,
	`isSuggestion` integer NOT NULL,
	`confirmedAt` integer,
	`dismissedAt` integer,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`reportId`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`vehicleId`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`mediaId`) REFERENCES `media`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
INSERT INTO `__new_paintFindings` (id, reportId, mediaId, kind, box, confidence, depthClass, agingScore, origin, dismissedAt, vehicleId, zone, sequence, isSuggestion, updatedAt)
SELECT id, reportId, mediaId, kind, box, confidence, depthClass, agingScore, origin, dismissedAt,
	(SELECT vehicleId FROM reports WHERE reports.id = old.reportId),
	(SELECT zone FROM media WHERE media.id = old.mediaId),
	(SELECT sequence FROM media WHERE media.id = old.mediaId),
	0,
	coalesce(dismissedAt, (SELECT createdAt FROM reports WHERE reports.id = old.reportId))
FROM paintFindings AS old ORDER BY old.rowid;
--> statement-breakpoint
DROP TABLE `paintFindings`;
--> statement-breakpoint
ALTER TABLE `__new_paintFindings` RENAME TO `paintFindings`;
--> statement-breakpoint
CREATE TABLE `__new_tireReadings` (
	`id` text PRIMARY KEY NOT NULL,
	`reportId` text NOT NULL,
	`vehicleId` text NOT NULL,
	`measuredAt` integer NOT NULL,
	`sequence` integer NOT NULL,
	`mediaId` text,
	`position` text NOT NULL,
	`innerMm` real,
	`centerMm` real,
	`outerMm` real,
	`minMm` real NOT NULL,
	`uniformity` text,
	`measurementMethod` text NOT NULL,
	`lowerBoundMm` real,
	`upperBoundMm` real,
	`qualityIssue` text,
	`coinMarks` text,
	`photoEstimate` text,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`reportId`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`vehicleId`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`mediaId`) REFERENCES `media`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
INSERT INTO `__new_tireReadings` (id, reportId, vehicleId, measuredAt, mediaId, position, innerMm, centerMm, outerMm, minMm, uniformity, measurementMethod, lowerBoundMm, upperBoundMm, sequence, updatedAt)
SELECT id, reportId, vehicleId, measuredAt, mediaId, position, innerMm, centerMm, outerMm, minMm, uniformity, measurementMethod, lowerBoundMm, upperBoundMm,
	measuredAt,
	measuredAt
FROM tireReadings AS old ORDER BY old.rowid;
--> statement-breakpoint
DROP TABLE `tireReadings`;
--> statement-breakpoint
ALTER TABLE `__new_tireReadings` RENAME TO `tireReadings`;
--> statement-breakpoint
CREATE INDEX `checklistAnswersByInspection` ON `checklistAnswers` (`inspectionId`);
--> statement-breakpoint
CREATE INDEX `checklistAnswersByItem` ON `checklistAnswers` (`vehicleId`,`item`,`sequence`);
--> statement-breakpoint
CREATE INDEX `defectNotesByVehicle` ON `defectNotes` (`vehicleId`);
--> statement-breakpoint
CREATE INDEX `defectResolutionsByVehicle` ON `defectResolutions` (`vehicleId`);
--> statement-breakpoint
CREATE INDEX `inspectionsByVehicle` ON `inspections` (`vehicleId`,`sequence`);
--> statement-breakpoint
CREATE INDEX `mediaByReport` ON `media` (`reportId`,`kind`);
--> statement-breakpoint
CREATE INDEX `mediaByArea` ON `media` (`vehicleId`,`zone`,`panel`,`sequence`);
--> statement-breakpoint
CREATE INDEX `mediaByHash` ON `media` (`contentHash`);
--> statement-breakpoint
CREATE UNIQUE INDEX `mediaByUri` ON `media` (`localUri`);
--> statement-breakpoint
CREATE INDEX `paintFindingsByReport` ON `paintFindings` (`reportId`);
--> statement-breakpoint
CREATE INDEX `paintFindingsByMedia` ON `paintFindings` (`mediaId`);
--> statement-breakpoint
CREATE INDEX `paintFindingsBySubject` ON `paintFindings` (`vehicleId`,`zone`,`panel`,`kind`,`sequence`);
--> statement-breakpoint
CREATE INDEX `reportsBySequence` ON `reports` (`sequence`,`id`);
--> statement-breakpoint
CREATE INDEX `reportsByVehicle` ON `reports` (`vehicleId`,`sequence`,`id`);
--> statement-breakpoint
CREATE INDEX `reportsByVehicleAndType` ON `reports` (`vehicleId`,`type`,`sequence`,`id`);
--> statement-breakpoint
CREATE INDEX `reportsWithOdometer` ON `reports` (`vehicleId`,`sequence`) WHERE odometer IS NOT NULL;
--> statement-breakpoint
CREATE INDEX `reportsByInspection` ON `reports` (`inspectionId`);
--> statement-breakpoint
CREATE INDEX `tireChangesByVehicle` ON `tireChanges` (`vehicleId`,`sequence`);
--> statement-breakpoint
CREATE UNIQUE INDEX `tireReadingsByReport` ON `tireReadings` (`reportId`,`position`);
--> statement-breakpoint
CREATE INDEX `tireReadingsByPosition` ON `tireReadings` (`vehicleId`,`position`,`sequence`);
--> statement-breakpoint
CREATE INDEX `tireReadingsByMedia` ON `tireReadings` (`mediaId`);
--> statement-breakpoint
CREATE INDEX `tireSetsByVehicle` ON `tireSets` (`vehicleId`);
--> statement-breakpoint
CREATE INDEX `tiresByVehicle` ON `tires` (`vehicleId`);
--> statement-breakpoint
-- Format 1 copied an entry's odometer to its vehicle. A copy of the latest entry is removed, so that
-- deleting the entry retracts it. Any other value becomes the latest entry, and so stays as shown.
WITH entries AS (
	SELECT vehicleId, sequence, odometer, odoUnit FROM reports WHERE odometer IS NOT NULL
	UNION ALL SELECT vehicleId, sequence, odometer, odoUnit FROM inspections WHERE odometer IS NOT NULL
	UNION ALL SELECT vehicleId, sequence, odometer, odoUnit FROM tireChanges
), latest AS (
	SELECT vehicleId, max(sequence) AS sequence, odometer * iif(odoUnit = 'mi', 1.609344, 1.0) AS odometerKm
	FROM entries GROUP BY vehicleId
)
UPDATE vehicles SET
	odometer = nullif(odometer, round(latest.odometerKm / iif(odoUnit = 'mi', 1.609344, 1.0))),
	odometerSequence = max(odometerSequence, latest.sequence + 1)
FROM latest WHERE latest.vehicleId = vehicles.id;
--> statement-breakpoint
UPDATE vehicles SET odometerAt = NULL, odometerSequence = NULL WHERE odometer IS NULL;
