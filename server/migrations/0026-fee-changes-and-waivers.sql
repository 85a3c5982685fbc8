alter table fee_schedules add column warned_of date;
update fee_schedules set warned_of = next_date where warn_at is null and charge_at is not null;
