from concurrent.futures import ThreadPoolExecutor

from tests.support.plans import build_task, create_published_task, get_plan, patch_plan


def test_concurrent_edits_of_two_managers_all_apply(manager, admin, crew):
    plan = {"id": create_published_task(manager, crew)["planId"]}

    with ThreadPoolExecutor(10) as executor:
        for user in [manager, admin] * 5:
            executor.submit(patch_plan, user, plan, upsertTasks=[build_task(assigneeId=crew.id)])

    stored_plan = get_plan(manager)
    assert (len(stored_plan["tasks"]), stored_plan["revision"]) == (11, 11)


def test_concurrent_edits_of_one_task_keep_each_field(manager, admin, crew):
    task = create_published_task(manager, crew)
    plan = {"id": task["planId"]}

    with ThreadPoolExecutor() as executor:
        executor.submit(patch_plan, manager, plan, upsertTasks=[{"id": task["id"], "notes": "Wet"}])
        executor.submit(patch_plan, admin, plan, upsertTasks=[{"id": task["id"], "start": "07:00"}])
        executor.submit(crew.patch, f"/tasks/{task['id']}", json={"status": "done"})

    (stored_task,) = get_plan(manager)["tasks"]
    assert [stored_task[name] for name in ("notes", "start", "status")] == ["Wet", "07:00", "done"]
