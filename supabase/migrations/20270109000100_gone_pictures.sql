-- A form that was open while a colleague dropped its picture still names it. Saved, it would show nothing.
create function private.require_picture() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  picture constant text := to_jsonb(new) ->> tg_argv[0];
begin
  -- Only editors: an operator may add the file later, and others must not learn which keys exist.
  if picture is null or not private.is_editor() or private.is_picture_in_use(picture) then
    return new;
  elsif exists (select from private.dropped_pictures where key = picture)
    or not exists (select from storage.objects where bucket_id = 'content-pictures' and name = picture)
  then
    raise exception 'This picture has been deleted.' using hint = 'picture_gone';
  end if;
  return new;
end $$;

create trigger require_picture before insert or update of image_key on public.events
for each row execute function private.require_picture('image_key');
create trigger require_picture before insert or update of cover_key on public.news_items
for each row execute function private.require_picture('cover_key');
