-- Storage asks the row policies when an upload link is signed, and not again when it is used. A trigger sees every way in.
create function private.check_report_photo(key text, uploader uuid) returns void
language plpgsql set search_path = '' as $$
declare
  report constant uuid := private.report_of_photo(key);
begin
  -- The lock makes an account's uploads count one at a time. A deleted account has no row.
  perform from public.users where id = uploader for no key update;
  if not found or private.is_photo_key(key, uploader, report::text) is not true then
    raise insufficient_privilege using message = 'A photo goes in its owner''s folder.';
  elsif exists (select from public.reports where id = report and (status <> 'submitted' or user_id <> uploader)) then
    raise insufficient_privilege using message = 'This report takes no more photos.';
  -- The daily limit on reports bounds the photos that they name. This bounds the rest, above a full outbox's 300.
  elsif (select count(*) from private.photos_of(uploader) held where not private.is_photo_in_use(held)) >= 320 then
    raise insufficient_privilege using message = 'This account holds too many photos that no report names.';
  end if;
end $$;

create function private.guard_upload() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  -- For a signed link, whoever had it signed. Null for an operator with the secret key.
  uploader constant uuid := coalesce(new.owner_id, new.owner::text)::uuid;
begin
  if uploader is null then
    return new;
  elsif new.bucket_id = 'content-pictures' then
    if not exists (select from public.users where id = uploader and role = 'editor') then
      raise insufficient_privilege using message = 'Only an editor can do this.';
    end if;
  elsif tg_op = 'UPDATE' then
    raise insufficient_privilege using message = 'A photo cannot be replaced.';
  -- A repeated upload is left to fail as a duplicate, which tells the app that the photo is there.
  elsif not exists (select from storage.objects where bucket_id = new.bucket_id and name = new.name) then
    perform private.check_report_photo(new.name, uploader);
  end if;
  return new;
end $$;

revoke all on function private.check_report_photo from public;

create trigger guard_upload before insert or update of bucket_id, name, version on storage.objects
for each row when (new.bucket_id in ('report-photos', 'content-pictures')) execute function private.guard_upload();

alter policy owner_adds_report_photos on storage.objects
with check (bucket_id = 'report-photos' and split_part(name, '/', 1) = (select auth.uid())::text);

drop function private.may_add_photo, private.has_room_for_photo;
